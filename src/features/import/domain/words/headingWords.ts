import { phrases } from './phrases';

/** What headings call the columns that are not measures. */
export const HEADINGS = {
  date: phrases(`
    date, datetime, day, dated, timestamp, time stamp, *datum, *zeitstempel, tag, jour, horodatage,
    fecha, día, data, giorno, dato, päivä*, pvm, tarih, tanggal, дата, день, ημερομηνία, تاريخ,
    التاريخ, दिनांक, तारीख, तिथि, তারিখ, தேதி, 日期, 日付, 日時, 날짜, 일시`),
  time: phrases(`
    time, timestamp, clock, hour, *zeit, heure, horaire, hora, horário, ora, orario, tijd*, czas,
    godzina, tid, klokk*, kl, klo, aika, saat, jam, waktu, время, час, ώρα, الوقت, समय, वेळ, সময়,
    நேரம், 时间, 時間, 時刻, 시간, 시각`),
  duration: phrases(`
    since, ago, elapsed, interval*, gap, how long, fasted, hours, minutes, sleep, slept, asleep,
    time after, seit, zeit nach, *abstand, stunden, minuten, depuis, délai, heures, desde, horas,
    minutos, спустя, интервал, часов, минут, घंटे, मिनट`),
  note: phrases(`
    note, notes, comment*, remark*, memo, observa*, annotation*, notiz*, *merkung*, kommentar*,
    remarque*, nota, notas, comentário*, osservazioni, notitie*, opmerking*, notatk*, uwagi, notat,
    anteckning*, notlar, catatan, заметк*, примечани*, комментари*, нотатк*, примітк*, σημειώσεις,
    ملاحظات, नोट*, टिप्पण*, 备注, 備註, 備考, メモ, 메모, 비고`),
  description: phrases(`
    description*, details, symptom*, what i ate, *beschreibung*, *beskrivelse*, descripción,
    síntomas, описание, विवरण`),
  tags: phrases(`
    tag, tags, label*, keyword*, schlagw*, stichw*, étiquette*, etiqueta*, etichett*, tagi, тег*,
    метк*, टैग, 标签, タグ, 태그`),
  when: phrases(`
    context*, kontext, contesto, marker*, markierung*, marqueur*, repère*, marcador*, when, wann,
    quand, cuándo, quando, когда, कब, timing, period*, période, moment*, zeitpunkt, slot,
    time of day, tageszeit, период, контекст, отметка, संदर्भ, 时段, タイミング`),
  kind: phrases(`
    type, item type, event type, record type, *typ, tipo, тип, प्रकार, 类型, 種類, kind, item, event,
    category, kategorie, parameter, metric, test, sample, measurement`),
  unit: phrases(
    'unit, units, uom, einheit, unité, unidad, unità, eenheid, единиц*, इकाई, 单位, 単位',
  ),
};

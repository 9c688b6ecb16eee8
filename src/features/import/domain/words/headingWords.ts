import { phrases } from './phrases';

export const DATE_WORDS = phrases(`
  date, datetime, day, dated, timestamp, time stamp, *datum, *zeitstempel, tag, jour, horodatage,
  fecha, día, data, giorno, dato, päivä*, pvm, tarih, tanggal, дата, день, ημερομηνία, تاريخ,
  التاريخ, दिनांक, तारीख, तिथि, তারিখ, தேதி, 日期, 日付, 日時, 날짜, 일시`);

export const TIME_WORDS = phrases(`
  time, timestamp, clock, hour, *zeit, heure, horaire, hora, horário, ora, orario, tijd*, czas,
  godzina, tid, klokk*, kl, klo, aika, saat, jam, waktu, время, час, ώρα, الوقت, समय, वेळ, সময়, நேரம்,
  时间, 時間, 時刻, 시간, 시각`);

/** Dates and times that are about something other than the reading. */
export const OTHER_MOMENT_WORDS = phrases(`
  creat*, erstell*, modified, updated, upload*, download*, export*, sync*, import*, end, birth*, expir*,
  meal time, transmitter`);

/** These make a heading about a length of time. */
export const DURATION_WORDS = phrases(`
  duration, elapsed, interval*, gap, how long, fasted for, time fasted, *dauer, *abstand, durée, délai,
  duración, duração, durata, длительность, интервал, अवधि`);
export const SINCE_WORDS = phrases('since, ago, seit, depuis, desde, спустя');
/** In the plural, since "hour" and "hora" also mean the time of day. */
export const DURATION_UNIT_WORDS = phrases(`
  hours, hrs, minutes, mins, stunden, minuten, heures, horas, minutos, часов, минут, घंटे, मिनट`);
/** As a whole heading, these say how long it lasted. */
export const ACTIVITY_WORDS = phrases(`
  sleep, slept, time slept, time asleep, walk, walking, workout, schlaf, sommeil, sueño, сон, नींद`);

export const DATE_PART_WORDS = [
  phrases('year, yyyy, jahr, année, año, ano, anno, jaar, rok, год, वर्ष, साल, 年'),
  phrases('month, mm, monat, mois, mes, mese, maand, miesiąc, месяц, महीना, माह, 月'),
  phrases('day, dd, tag, jour, día, giorno, dag, dzień, день, число, दिन, 日'),
];

export const HOUR_PART_WORDS = phrases(`
  hour, hours, hour of day, hr, hrs, hh, h, stunde, std, heure, hora, ora, uur, godzina, час, часы,
  घंटा, 时, 時, 시`);
export const MINUTE_PART_WORDS = phrases('minut*, min, mins, mm, mi, m, мин, минут*, मिनट, 分, 분');

export const SUGAR_WORDS = phrases(`
  *gluco*, *gluko*, sugar*, bloodsugar, bg, bgl, bs, bsl, sgv, egv, cgm, cgms, smbg, cbg, *zucker*,
  bz, glyc*, glyk*, glic*, glik*, gluce*, sucre, azúcar, zucchero, *suiker*, cukier, cukru,
  *socker, *sukker, *sokeri, şeker*, gula, сахар*, глюкоз*, гликем*, цукор, цукру, ск, σάκχαρο,
  γλυκόζη*, سكر, السكر, शुगर, शर्करा, ग्लूकोज*, ग्लुकोज*, साखर, সুগার, சர்க்கரை, 血糖, 葡萄糖, 혈당`);

/** These name a number without saying of what. */
export const VALUE_WORDS = phrases(`
  value*, reading*, result*, level*, measurement*, *wert, ergebnis, messung, valeur, mesure, taux,
  valor, lectura, medición, nivel, leitura, valore, risultato, waarde, wynik, wartość, värde,
  значение, результат, показани*, уровень, रीडिंग, मान, स्तर, परिणाम, 值, 値, 结果, 수치`);

export const KETONE_WORDS = phrases(`
  *keton*, ceton*, cheton*, кетон*, κετόν*, *كيتون*, कीटोन*, किटोन*, 酮, ケトン, 케톤, bhb`);

/** Other things that people log. */
export const OTHER_MEASURE_WORDS = phrases(`
  *insul*, инсулин*, इंसुलिन, 胰岛素, インスリン, bolus, basal, dose*, dosis, units, iu, medic*,
  carb*, kohlenhydrat*, glucides, углевод*, g, gram*, calori*, kcal, a1c, hba1c, ea1c, glycated,
  glycosylated, glyquée, glicada, glicata, glicosilada, гликир*, gmi, *cholest*, colest*, холестерин*,
  कोलेस्ट्रॉल, 胆固醇, ldl, hdl, trig*, tg, creatinin*, kreatinin*, urea, uric, urin*, lactate, laktat,
  weight, *gewicht, poids, peso, вес, वजन, वज़न, 体重, pressure, bp, *druck, tension, presión,
  давление, 血压, 血圧, sys, systol*, diastol*, puls*, пульс, heart, oxygen, spo2, temperat*, steps,
  activity, exercise`);

/** These make a heading about sugar into one that is not about readings. */
export const NOT_A_READING_WORDS = phrases(`
  intake, tsp, spoon*, tablet*, tabs, eaten, serial, type, source, status, flag, code,
  target*, goal, ziel*, cible, objectif, objetivo, цель, целев*, range, limit,
  threshold, average, avg, mean, median, durchschnitt*, mittelwert, moyenne, promedio, media, средн*,
  औसत, 平均, min, max, minimum, maximum, lowest, highest, deviation, sd, rate, trend, delta, change,
  diff*, rise, änderung*, variation, cambio, sensitivity, factor, ratio, predict*, estimat*, id, count`);

export const NOTE_WORDS = phrases(`
  note, notes, comment*, remark*, memo, observa*, annotation*, notiz*, *merkung*, kommentar*,
  remarque*, nota, notas, comentário*, osservazioni, notitie*, opmerking*, notatk*, uwagi,
  anteckning*, notlar, catatan, заметк*, примечани*, комментари*, нотатк*, примітк*, σημειώσεις,
  ملاحظات, नोट*, टिप्पण*, 备注, 備註, 備考, メモ, 메모, 비고`);

/** These mean a note only as a whole heading: "Meal description" is something else. */
export const DESCRIPTION_WORDS = phrases(`
  description, details, beschreibung, descripción, описание, विवरण`);

export const TAG_WORDS = phrases(`
  tag, tags, label*, keyword*, schlagw*, stichw*, étiquette*, etiqueta*, etichett*, tagi, тег*,
  метк*, टैग, 标签, タグ, 태그`);

export const CONTEXT_WORDS = phrases(`
  context*, kontext, contesto, marker*, markierung*, marqueur*, repère*, marcador*, when, wann, quand,
  cuándo, quando, когда, कब, timing, period*, période, moment*, zeitpunkt, slot, time of day,
  tageszeit, период, контекст, отметка, संदर्भ, 时段, タイミング`);

export const RECORD_KIND_WORDS = phrases(`
  type, *typ, tipo, тип, प्रकार, 类型, 種類, kind, item, event, category, kategorie, parameter,
  metric, test, sample, measurement`);

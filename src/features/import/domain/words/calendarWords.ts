import { phrases, plainWords } from './phrases';

const MONTH_NAMES = [
  'january januar jänner janvier enero janeiro gennaio januari styczeń stycznia ocak январь января січень січня जनवरी',
  'february februar février febrero fevereiro febbraio februari luty lutego şubat февраль февраля лютий лютого फ़रवरी फरवरी',
  'march märz maerz mrz mars marzo março maart mrt marzec marca mart maret марта березень березня मार्च',
  'april avril abril aprile kwiecień kwietnia nisan апрель апреля квітень квітня अप्रैल',
  'mayo maio maggio mei maja mayıs май мая травень травня मई',
  'june junio juin junho giugno czerwiec czerwca haziran июнь июня червень червня जून',
  'july julio juillet julho luglio lipiec lipca temmuz июль июля липень липня जुलाई',
  'augustus augusti août agosto agustus sierpień sierpnia ağustos августа серпень серпня अगस्त',
  'september septembre septiembre setembro settembre wrzesień września eylül сентябрь сентября вересень вересня सितंबर सितम्बर',
  'october oktober octobre octubre outubro ottobre październik października ekim октябрь октября жовтень жовтня अक्टूबर अक्तूबर',
  'november novembre noviembre novembro listopada kasım ноябрь ноября листопада नवंबर नवम्बर',
  'december dezember décembre diciembre dezembro dicembre desember grudzień grudnia aralık декабрь декабря грудень грудня दिसंबर दिसम्बर',
].map((names) => plainWords(names).split(' '));

/** From 1 to 12, for a month's name or a shortening that fits only that month. */
export function monthNamed(plainWord: string): number | undefined {
  const word = plainWord.replace('॰', '');
  if (/^[a-zа-я]{0,2}$/.test(word)) return undefined;
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

/** What may stand among the parts of a date, or between it and the time. */
export const DATE_FILLER_WORDS = phrases(`
  t, st, nd, rd, th, er, of, at, on, de, del, a, as, las, la, le, um, alle, om, kl, klo, r, г, года,
  р, в, о, को, 年, 月, 日, 년, 월, 일, monday, tuesday, wednesday, thursday, friday, saturday, sunday,
  mon, tue, wed, thu, fri, sat, sun`);

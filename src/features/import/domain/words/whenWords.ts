import type { Meal } from '@/features/readings/domain/reading';
import type { ClockTime } from '@/shared/utils/days';

import { phrases, type Phrases } from './phrases';

export const FASTING = phrases(`
  fasting, fasted, fbs, fbg, fpg, empty stomach, waking, wake up, wakeup, nüchtern*, nuechtern*,
  jeun, réveil, ayuna*, ayuno, jejum, digiuno, nuchter, na czczo, fastande, fastende, açlık, puasa,
  натощак, тощак, натще*, صائم, खाली पेट, ख़ाली पेट, उपवास, फास्टिंग, उपाशी, 空腹, 공복`);

export const BEDTIME = phrases(`
  bedtime, bed time, bed, before sleep*, hs, sengetid, schlafenszeit, schlafen*, coucher, dormir, acostarse,
  deitar, dormire, coricarsi, slapen*, snem, сном, на ночь, सोने, सोते, 睡前, 就寝, 寝る, 취침`);

export const RANDOM = phrases(`
  random, rbs, rbg, casual, zufällig, aléatoire, aleatori*, al azar, casuale, случайн*, रैंडम,
  随机, 随時`);

export const BEFORE = phrases(`
  before, pre, prior, ac, vor, vorher, prä, präprandial, avant, antes, prima, voor, przed, före, før,
  önce*, sebelum, до, перед, قبل, पहले, पूर्व, 前, 전`);

export const AFTER = phrases(`
  after, post, pp, ppbs, ppbg, ppg, pc, nach, nachher, danach, après, después, tras, pos, posprandial,
  depois, após, dopo, po, efter, etter, sonra*, tokluk, setelah, sesudah, после, після, بعد, बाद,
  पश्चात, 后, 後, 후, na`);

/** Breakfast comes first, because in French it contains the word for lunch. */
export const MEAL: [Meal, Phrases][] = [
  [
    'breakfast',
    phrases(`breakfast, bfast, bf, frühstück, fruehstueck, petit déj*, desayun*, café da manhã,
      pequeno almoço, prima colazione, colazione, ontbijt, śniadani*, завтрак*, снідан*, नाश्त*,
      morgenmad, 早餐, 早饭, 朝食, 아침`),
  ],
  [
    'lunch',
    phrases(`lunch, mittagessen, déjeuner, almuerzo, almorzar, almoço, pranzo, obiad*, obiedzie,
      обед*, обід*, दोपहर के खाने, दोपहर के भोजन, दोपहर का खाना, लंच, 午餐, 午饭, 昼食, 점심`),
  ],
  [
    'dinner',
    phrases(`dinner, supper, abendessen, abendbrot, dîner, souper, cena, cenar, jantar, avondeten,
      kolacj*, ужин*, вечерею, вечері, रात के खाने, रात के भोजन, रात का खाना, डिनर, 晚餐, 晚饭,
      aftensmad, 夕食, 저녁`),
  ],
];

/** These say roughly when, and nothing about food. */
export const DAY_PART: [ClockTime, Phrases][] = [
  ['15:00', phrases('afternoon, nachmittag*, après midi, pomeriggio, 下午')],
  ['07:00', phrases('morning, morgen*, früh, matin, mañana, manhã, mattin*, утр*, सुबह, 早上, 朝')],
  ['12:00', phrases('noon, midday, mittag*, midi, mediodía, днём, днем, दोपहर, 中午, 昼')],
  ['18:00', phrases('evening, abend*, soir, tarde, sera, вечер*, शाम, 晚上, 夕')],
  ['22:00', phrases('night, nacht*, natten, nuit, noche, noite, notte, ночь*, रात, 夜')],
  // Last, because "am" is also German for "in the".
  ['07:00', phrases('am')],
  ['18:00', phrases('pm')],
];

export const HOUR = phrases(`
  h, hr, hrs, hour*, std, stunde*, heure*, hora*, ora, ore, uur, godz*, ч, час*, घंट*, घण्ट*, 小时,
  時間, 시간`);

export const MINUTE = phrases('min, mins, minut*, мин*, मिनट, 分钟, 分, 분');

export const FOOD = phrases(`
  meal*, food, eating, prandial, snack, essen, mahlzeit*, repas, manger, comida*, comer, refeição,
  refeições, pasto, pasti, maaltijd, eten, posił*, måltid*, yemek*, makan, еды, едой, пищи, їди, їжі,
  їжею, الأكل, खाने, खाना, भोजन, 餐, 饭, 飯, 食, 식`);

/** What may stand among the words above without changing their meaning. */
export const JOINING = phrases(`
  the, a, an, at, on, in, to, of, time, dem, der, am, zur, le, la, au, du, de, del, el, al, en, las,
  los, o, os, as, da, do, em, ao, il, i, dei, di, het, om, приёма, приема, приёмом, приемом, через, на,
  के, से, का, समय, 時`);

/** A meter's ways of saying that nothing was marked. */
export const UNMARKED = phrases(`
  no mark*, unmarked, none, no tag, untagged, not set, unspecified, not specified, unknown, other,
  general, n a, na, null, kein*, keine markierung, ohne, ohne markierung, sonstige*, aucun*,
  aucun repère, sans repère, autre, sin marca*, ningun*, otro, nessun*, нет, без отметки, другое`);

export const CONTROL = phrases(`
  control, controls, control solution, control solution test, control test, control sol, ctl, ctrl,
  qc, quality control, kontroll*, contrôle, solution de contrôle, test de contrôle, solución de control,
  solución control, prueba de control, controllo, soluzione di controllo, solução de controle,
  controlevloeistof, контроль, контрольный раствор, контрольный тест, कंट्रोल, 质控, コントロール`);

export const TICK = phrases('x, y, yes, true, 1, ✓, ✔, ✅, ☑, ja, oui, sí, sim, да, हाँ, हां, wahr');
export const UNTICKED = phrases('n, no, false, 0, nein, non, não, нет, नहीं, falsch');

import { phrases, type Phrases } from './phrases';

export const SUGAR = phrases(`
  *gluco*, *gluko*, sugar*, bloodsugar, bg, bgl, bs, bsl, sgv, egv, cgm, cgms, smbg, cbg, *zucker*,
  bz, glyce*, glyca*, glyk*, glic*, glik*, gluce*, sucre, azúcar, zucchero, *suiker*, cukier, cukru,
  *socker*, *sukker*, *sokeri, şeker*, gula, сахар*, глюкоз*, гликем*, цукор, цукру, ск, σάκχαρο,
  γλυκόζη*, سكر, السكر, शुगर, शर्करा, ग्लूकोज*, ग्लुकोज*, साखर, সুগার, சர்க்கரை, 血糖, 葡萄糖, 혈당`);

/**
 * What a heading calls each number, by type and field; a column of any other is asked about.
 * Longer names come before the names inside them, as "glycated haemoglobin" before sugar.
 */
export const MEASURES: Record<string, Phrases> = {
  'hba1c.percent': phrases(`
    a1c, hba1c, glycated, glycosylated, glyquée, glicada, glicata, glicosilada, гликир*, 糖化`),
  'cholesterol.ldl': phrases('ldl, лпнп'),
  'cholesterol.hdl': phrases('hdl, лпвп'),
  'cholesterol.trig': phrases('trig, trigl*, tg, триглицерид*'),
  'cholesterol.total': phrases('*cholest*, colest*, kolest*, холестерин*, कोलेस्ट्रॉल, 胆固醇'),
  'spo2.percent': phrases('spo2, oxygen*, pulse ox*, sauerstoff*, saturaci*, сатураци*, 血氧'),
  'bp.dia': phrases('dia, dbp, diastol*, диастол*, нижнее, 舒张压, 低压, 最低血圧'),
  'bp.sys': phrases(`
    sys, sbp, systol*, sistol*, систол*, верхнее, 收缩压, 高压, 最高血圧, bp, pressure, bloodpressure,
    blutdruck, blodtryk*, bloeddruk, tension, presión, pressão, pressione, давление, ад, बीपी, रक्तचाप,
    血压, 血圧, 혈압`),
  'heartRate.bpm': phrases(`
    puls, pulse, pulso, pouls, pul, heart rate, heartrate, hr, herzfrequenz, hartslag, пульс, नाड़ी,
    脉搏, 心率, 脈拍, 맥박`),
  'weight.kg': phrases(
    'weight, *gewicht, poids, peso, *vægt, vikt, waga, вес, वजन, वज़न, 体重, 체중',
  ),
  'insulin.units': phrases(`
    *insul*, bolus*, basal*, lantus, инсулин*, इंसुलिन, 胰岛素, インスリン, 인슐린`),
  'meal.carbsG': phrases(`
    carb, carbs, carbohydrat*, carbohidrat*, meal g, *kohlenhydrat*, kulhydrat*, glucides, углевод*`),
  'steps.count': phrases('steps, step count, schritte, skridt, pasos, шаги, कदम, 步数, 歩数'),
  // Without its unit, water is as often counted in glasses.
  'water.ml': phrases('water ml, water intake ml, wasser ml, eau ml, agua ml, вода мл'),
  'glucose.mgdl': SUGAR,
};

/** These name a number without saying of what. */
export const VALUE = phrases(`
  value*, reading*, result*, level*, measurement*, test, meter, blood, plasma, *wert, ergebnis,
  messung*, valeur, mesure, taux, valor, lectura, medición, nivel, leitura, valore, risultato, waarde,
  wynik, wartość, värde, значение, результат, показани*, уровень, крови, रीडिंग, मान, स्तर, परिणाम,
  ब्लड, रक्त, 值, 値, 结果, 수치`);

/** Records that can look like sugar and are not. */
export const NOT_SUGAR = phrases(`
  *keton*, ceton*, cheton*, кетон*, κετόν*, *كيتون*, कीटोन*, किटोन*, 酮, ケトン, 케톤, bhb,
  alert*, alarm*, warnung*, avviso, avis, aviso, оповещени*`);

/** These make a heading about a number that the logbook does not keep. */
export const NOT_KEPT = phrases(`
  urin*, intake, tsp, spoon*, tablet*, tabs, serving*, portion*, exchange*, broteinheit*, serial*,
  seriennummer, id, index, transmitter, record type, aufzeichnungstyp, temporary, midlertidig,
  temperat*, activity, duration, *dauer, durée, *varighed, bmi, map, non hdl, pulse pressure, target*, goal, ziel*, cible, objectif,
  objetivo, цель, целев*, range, limit, threshold, average, avg, median, durchschnitt*, mittelwert,
  moyenne, promedio, средн*, औसत, 平均, max, minimum, maximum, lowest, highest, deviation, rate,
  trend, delta, diff*, sensitivity, ratio, predict*, estimat*`);

/** Some apps give a dose twice: as a whole, and in its parts for the meal and for correction. */
export const DOSE = [
  ['part', phrases('meal, mahlzeit*, måltid, repas, comida, correc*, korrek*, user change')],
  ['whole', phrases('pen, pump*, rapid, schnellwirkend*, total, gesamt*, bolus')],
] as const;

/** How units are spelled, by the word that the app's own CSV uses. Longer spellings come first. */
export const UNITS: Record<string, Phrases> = {
  'mmol/mol': phrases('mmol mol, ммоль моль'),
  'mg/dL': phrases(`
    mg dl, mgdl, mg per dl, mg percent, mg 100 ml, mg, мг дл, мг percent, 毫克 分升, मिग्रा डीएल`),
  'mmol/L': phrases(`
    mmol l, mmoll, mmol per l*, mmol lit*, mmol, mmols, ммоль л, ммоль, 毫摩尔 升, मिलीमोल`),
  'g/L': phrases('g l'),
  kg: phrases('kg, kgs, kilo*, кг, 公斤'),
  lb: phrases('lb, lbs, pound*'),
  '%': phrases('percent, prozent'),
  mmHg: phrases('mmhg, mm hg, мм рт ст'),
  bpm: phrases('bpm, ppm, count min, уд мин'),
  ml: phrases('ml, мл'),
  units: phrases('units, unit, u, iu, ie, einheiten, enheder, unités, unidades, ед'),
  g: phrases('g, gram, grams, gramm, grammes, gramos, г'),
};

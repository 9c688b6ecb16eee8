// Keeps every zone and every shown time going through src/shared/clock and utils/dateWords.

const LOCAL_PARTS = 'FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset';
const LOCAL_TEXT = 'Date|Time|LocaleDate|LocaleTime';
const calling = (names) => `CallExpression[callee.property.name=/^(${names})$/]`;
const isDate = 'NewExpression[callee.name="Date"]';

const enginesZone = [
  // React's setDay(…) and the like are plain functions, and so not matched.
  calling(`[gs]et(${LOCAL_PARTS})|to(${LOCAL_TEXT})String`),
  `${calling('toLocaleString|toString')} > MemberExpression > ${isDate}`,
  `${isDate}[arguments.length>1]`,
  'MemberExpression[object.name="Intl"][property.name="DateTimeFormat"]',
  'ImportDeclaration[source.value="moment"]',
].map((selector) => ({
  selector,
  message: 'After a flight Date keeps the old time zone. Use utils/days and utils/dateWords.',
}));

const storedTime =
  ':matches(CallExpression[callee.name="clockOf"], MemberExpression[property.name="time"], Identifier[name=/^(time|clock)$/])';
const inWords = [
  // Words have a space in them; keys and ISO times have none.
  `TemplateLiteral:has(> TemplateElement[value.raw=/ /]) > ${storedTime}`,
  `JSXElement > JSXExpressionContainer > ${storedTime}`,
  `JSXAttribute[name.name=/^(title|subtitle|text|label|hint|aria-label)$/] > * > ${storedTime}`,
  `${calling('join')}[callee.object.property.name="times"]`,
].map((selector) => ({
  selector,
  message: 'A stored time is not for showing. Use nameTime or nameMoment from utils/dateWords.',
}));

const ignores = ['**/*.test.{ts,tsx}', 'src/shared/clock/**', 'src/shared/utils/dateWords.ts'];
const forbid = (files, ...syntax) => ({
  files,
  ignores,
  rules: { 'no-restricted-syntax': ['error', ...syntax] },
});

module.exports = [
  forbid(['src/**/*.{ts,tsx}'], ...enginesZone, ...inWords),
  // These read and write times as data only.
  forbid(['server/src/**', 'src/features/import/domain/**'], ...enginesZone),
];

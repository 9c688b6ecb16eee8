import { localDay, localInstant } from '@/shared/utils/days';

export const OWN_APP = 'org.bpsugarlogbook.app';

/** What both stand-in platforms hold. A record is `{ type, time, values, origin, … }`. */
export const store = {};

export function resetStore() {
  Object.assign(store, {
    records: [],
    serial: 0,
    available: true,
    /** What the person answers when asked. */
    allows: true,
    granted: new Set(),
    failing: false,
    tokensExpired: false,
  });
}

export function addRecord({ origin = 'com.example.other', ...record }) {
  const serial = ++store.serial;
  const added = { ...record, origin, serial, id: `record-${serial}`, time: new Date(record.time) };
  store.records.push(added);
  return added;
}

/** As on both platforms, only a higher version replaces a record of the same client id. */
export function upsertOwn(record) {
  const earlier = store.records.find(({ clientId }) => clientId === record.clientId);
  if (earlier?.version >= record.version) return earlier;
  removeRecords((other) => other === earlier);
  return addRecord({ ...record, origin: OWN_APP });
}

export function removeRecords(matches) {
  const before = store.records.length;
  store.records = store.records.filter((record) => !matches(record));
  return before - store.records.length;
}

export const ownRecords = () => store.records.filter(({ origin }) => origin === OWN_APP);

export function failIfDown() {
  if (store.failing) throw Object.assign(new Error('Store is busy'), { code: 'IO_EXCEPTION' });
}

/** Step totals by local day, as [midnight, count]. */
export function dailyTotals(records) {
  const totals = new Map();
  for (const { time, values } of records) {
    const midnight = localInstant(localDay(time.getTime()), '00:00');
    totals.set(midnight, (totals.get(midnight) ?? 0) + values.count);
  }
  return [...totals];
}

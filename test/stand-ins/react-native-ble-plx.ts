import { contextFrame, sugarFrame } from '../meterFrames';

const { BleErrorCode } = jest.requireActual('react-native-ble-plx/src/BleError');
const { State } = jest.requireActual('react-native-ble-plx/src/TypeDefinition');
export { BleErrorCode, State };

const uuid = (number: string) => `0000${number}-0000-1000-8000-00805f9b34fb`;
const numberOf = (full: string) => full.slice(4, 8);
const failure = (errorCode: number) => Object.assign(new Error('BleError'), { errorCode });
const tick = (ms = 1) => new Promise((resolve) => setTimeout(resolve, ms));

/** The phone's Bluetooth and what is in range. */
export const air = { state: 'PoweredOn', meters: [], scanning: false, scanError: undefined };

export function resetAir(...meters) {
  Object.assign(air, { state: 'PoweredOn', meters, scanning: false, scanError: undefined });
}

class StandInMeter {
  connected = false;
  /** Hangs up once, after this many records. */
  dropAfter = Infinity;
  /** Every write, as the characteristic's number and the bytes in hex. */
  written = [];
  monitors = new Map();
  disconnectListeners = new Set();

  notify(number: string, bytes) {
    this.monitors.get(number)?.(null, { value: Buffer.from(bytes).toString('base64') });
  }

  hangUp() {
    this.connected = false;
    this.dropAfter = Infinity;
    const error = failure(BleErrorCode.DeviceDisconnected);
    [...this.monitors.values(), ...this.disconnectListeners].forEach((listener) => listener(error));
  }

  /** Sends in bursts, as a radio does. False if the connection ended first. */
  async sendEach(records, send) {
    for (const [index, record] of records.entries()) {
      if (index % 25 === 0) await tick(30);
      if (index === this.dropAfter) this.hangUp();
      if (!this.connected) return false;
      send(record);
    }
    return this.connected;
  }

  onSubscribed() {}
  onWritten() {}
}

export class Cuff extends StandInMeter {
  id = 'C0:FF:00:00:00:01';
  name = 'Arm cuff';
  kind = 'bp';
  service = '1810';
  offers = ['2a35'];
  /** Sends each record only once. */
  erases = false;
  hangsUp = false;

  constructor(frames, options = {}) {
    super();
    Object.assign(this, { frames }, options);
  }

  async onSubscribed() {
    await this.sendEach([...this.frames], (frame) => {
      this.notify('2a35', frame);
      if (this.erases) this.frames.shift();
    });
    if (this.hangsUp) this.hangUp();
  }
}

export class SugarMeter extends StandInMeter {
  id = 'C0:FF:00:00:00:02';
  name = 'Pocket meter';
  kind = 'glucose';
  service = '1808';
  offers = ['2a18', '2a34', '2a52'];
  /** Writes that fail while the phone is still pairing. */
  refusals = 0;
  filters = true;
  counts = true;
  recordsSent = 0;

  constructor(results, options = {}) {
    super();
    Object.assign(this, { results }, options);
  }

  send(result) {
    this.recordsSent++;
    const { sequence, meal, contextFollows = meal !== undefined } = result;
    this.notify('2a18', sugarFrame({ ...result, contextFollows }));
    if (result.dropsBeforeContext) this.hangUp();
    else if (meal !== undefined) this.notify('2a34', contextFrame({ sequence, meal }));
  }

  async onWritten([opcode, operator, ...operand]) {
    await tick();
    const reply = (result: number) => this.notify('2a52', [6, 0, opcode, result]);
    if (opcode !== 1 && !(opcode === 4 && this.counts)) return reply(2);
    if (operator !== 1 && !(operator === 3 && this.filters)) return reply(4);
    if (operand.length !== (operator === 1 ? 0 : 3)) return reply(5);
    const from = operator === 1 ? 0 : operand[1] | (operand[2] << 8);
    const chosen = this.results.filter(({ sequence }) => sequence >= from);
    if (opcode === 4) return this.notify('2a52', [5, 0, chosen.length & 0xff, chosen.length >> 8]);
    if (await this.sendEach(chosen, (result) => this.send(result))) reply(chosen.length ? 1 : 6);
  }
}

const inRange = (id: string) => air.meters.find((meter) => meter.id === id);

function connected(id: string) {
  if (!inRange(id)?.connected) throw failure(BleErrorCode.DeviceNotConnected);
  return inRange(id);
}

export class BleManager {
  onStateChange(listener) {
    // As on iOS, the state is unknown at first.
    const timers = ['Unknown', air.state].map((state, at) => setTimeout(() => listener(state), at));
    return { remove: () => timers.forEach(clearTimeout) };
  }

  async startDeviceScan(services, _options, listener) {
    air.scanning = true;
    await tick();
    if (air.scanError) return listener(failure(air.scanError), null);
    for (const { id, name, service } of [...air.meters, ...air.meters]) {
      const serviceUUIDs = [uuid(service)];
      if (services.includes(serviceUUIDs[0])) listener(null, { id, name, serviceUUIDs });
    }
  }

  async stopDeviceScan() {
    air.scanning = false;
  }

  async connectToDevice(id, { timeout }) {
    await tick(inRange(id) ? 1 : timeout);
    if (!inRange(id)) throw failure(BleErrorCode.OperationCancelled);
    inRange(id).connected = true;
  }

  async cancelDeviceConnection(id) {
    connected(id).connected = false;
  }

  onDeviceDisconnected(id, listener) {
    inRange(id)?.disconnectListeners.add(listener);
    return { remove: () => inRange(id)?.disconnectListeners.delete(listener) };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    connected(id);
  }

  async characteristicsForDevice(id, service) {
    if (numberOf(service) !== connected(id).service) throw failure(BleErrorCode.ServiceNotFound);
    return connected(id).offers.map((number) => ({ uuid: uuid(number) }));
  }

  monitorCharacteristicForDevice(id, _service, characteristic, listener) {
    const meter = inRange(id);
    const number = numberOf(characteristic);
    if (!meter.connected || !meter.offers.includes(number)) {
      listener(failure(BleErrorCode.CharacteristicNotFound), null);
    } else {
      meter.monitors.set(number, listener);
      meter.onSubscribed();
    }
    return { remove: () => meter.monitors.delete(number) };
  }

  async writeCharacteristicWithResponseForDevice(id, _service, characteristic, value) {
    const meter = connected(id);
    if (meter.refusals-- > 0) throw failure(BleErrorCode.CharacteristicWriteFailed);
    const bytes = Buffer.from(value, 'base64');
    meter.written.push(`${numberOf(characteristic)} ${bytes.toString('hex')}`);
    meter.onWritten(bytes);
  }
}

import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State, type Device } from 'react-native-ble-plx';

import {
  RadioError,
  type Channel,
  type Listener,
  type MeterLink,
  type MeterRadio,
  type RadioFault,
} from '../application/meterRadio';
import type { Meter } from '../domain/meter';

const standard = (number: string): string => `0000${number}-0000-1000-8000-00805f9b34fb`;

const SERVICES: Record<Meter['kind'], string> = { bp: standard('1810'), glucose: standard('1808') };
const CHANNELS: Record<Channel, string> = {
  pressure: standard('2a35'),
  clock: standard('2a08'),
  sugar: standard('2a18'),
  context: standard('2a34'),
  recordAccess: standard('2a52'),
};
const UNNAMED = { bp: 'Blood pressure cuff', glucose: 'Blood sugar meter' };

const CONNECT_MS = 20_000;
const STATE_MS = 30_000;

const STATE_FAULTS: Partial<Record<State, RadioFault>> = {
  [State.Unauthorized]: 'refused',
  [State.Unsupported]: 'unsupported',
};
const ERROR_FAULTS: Partial<Record<number, RadioFault>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'refused',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const faultOf = (error: unknown): RadioFault | undefined =>
  ERROR_FAULTS[(error as { errorCode: number }).errorCode];

const fromBase64 = (text: string): Uint8Array =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));

async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS reports Unknown at first, and for as long as it is asking for permission. */
function settledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const settle = (state: State): void => {
      clearTimeout(timer);
      watching.remove();
      resolve(state);
    };
    const timer = setTimeout(() => settle(State.Unknown), STATE_MS);
    const watching = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) settle(state);
    }, true);
  });
}

async function readyManager(): Promise<BleManager> {
  if (!(await isPermitted())) throw new RadioError('refused');
  // A singleton. Making it is what asks for permission on iOS, so it is not made before it is needed.
  const manager = new BleManager();
  const state = await settledState(manager);
  if (state !== State.PoweredOn) throw new RadioError(STATE_FAULTS[state] ?? 'off');
  return manager;
}

function meterOf({ id, name, localName, serviceUUIDs }: Device): Meter | undefined {
  const kind = (['glucose', 'bp'] as const).find((each) => serviceUUIDs?.includes(SERVICES[each]));
  return kind && { id, kind, name: localName || name || UNNAMED[kind] };
}

async function scan(onFound: (meter: Meter) => void, signal: AbortSignal): Promise<void> {
  const manager = await readyManager();
  if (signal.aborted) return;
  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', resolve);
      manager
        .startDeviceScan(Object.values(SERVICES), null, (error, device) => {
          const meter = device && meterOf(device);
          if (meter) onFound(meter);
          if (error) reject(error);
        })
        .catch(reject);
    });
  } catch (error) {
    const fault = faultOf(error);
    throw fault ? new RadioError(fault) : error;
  } finally {
    await manager.stopDeviceScan();
  }
}

async function connect(meter: Meter, listener: Listener, signal: AbortSignal): Promise<MeterLink> {
  const manager = await readyManager();
  const { id } = meter;
  const service = SERVICES[meter.kind];
  const subscriptions = [manager.onDeviceDisconnected(id, () => listener.onLost())];

  async function close(): Promise<void> {
    signal.removeEventListener('abort', close);
    listener.onLost();
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // This fails when the meter has hung up first.
    await manager.cancelDeviceConnection(id).catch(() => undefined);
  }
  signal.addEventListener('abort', close);

  let offered: string[];
  try {
    if (signal.aborted) throw new Error('Stopped before connecting');
    await manager.connectToDevice(id, { timeout: CONNECT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    offered = (await manager.characteristicsForDevice(id, service)).map(({ uuid }) => uuid);
  } catch (error) {
    await close();
    throw new RadioError(faultOf(error) ?? 'notFound');
  }

  return {
    close,
    has: (channel) => offered.includes(CHANNELS[channel]),
    subscribe(channel) {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(id, service, CHANNELS[channel], (error, update) => {
          if (error) listener.onLost();
          else listener.onFrame(channel, fromBase64(update?.value ?? ''));
        }),
      );
    },
    async write(channel, bytes) {
      const value = toBase64(bytes);
      await manager.writeCharacteristicWithResponseForDevice(id, service, CHANNELS[channel], value);
    },
  };
}

export const bleRadio: MeterRadio | null = { scan, connect };

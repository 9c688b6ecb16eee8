import { dataWiped } from '@/features/profiles/application/deleteData';
import { askGoogle, syncClient, tokenStore } from '@/features/sync/application/ports';
import { forgetToken } from '@/features/sync/application/session';
import { syncAutomatically } from '@/features/sync/application/syncAutomatically';
import { googleSignIn } from '@/features/sync/infrastructure/googleSignIn';
import { httpSyncClient } from '@/features/sync/infrastructure/httpSyncClient';
import { secureTokenStore } from '@/features/sync/infrastructure/secureTokenStore';
import { SYNC_CONFIGURED, SYNC_SETTINGS } from '@/features/sync/infrastructure/settings';
import { SyncScreen } from '@/features/sync/ui/screens/SyncScreen';

import type { Wiring } from './wiring';

tokenStore.provide(secureTokenStore);
syncClient.provide(httpSyncClient(SYNC_SETTINGS.serverUrl));
askGoogle.provide(googleSignIn(SYNC_SETTINGS));
if (SYNC_CONFIGURED) dataWiped.listen(() => void forgetToken());

export const sync: Wiring = {
  screens: { Sync: SyncScreen },
  start: SYNC_CONFIGURED ? syncAutomatically : undefined,
};

import type { ReactElement } from 'react';

import { InsetRow } from '@/shared/ui/InsetRow';

export function Disclaimer(): ReactElement {
  return (
    <>
      <InsetRow
        icon="book-open"
        title="A logbook, not a medical device"
        subtitle="It keeps the readings from your own devices. It measures nothing, and gives no diagnosis, treatment or dosing advice."
      />
      <InsetRow
        icon="message-circle"
        title="Your doctor decides"
        subtitle="Colours and category names describe ranges. Talk to your doctor before you change a medicine."
      />
      <InsetRow
        icon="phone"
        tone="red"
        title="In an emergency"
        subtitle="If you feel unwell, call your local emergency number. Do not wait for the app."
      />
      <InsetRow
        icon="shield"
        title="Your data stays on this phone"
        subtitle="No account is needed. There are no ads, and your data is never sold."
      />
    </>
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import { describeRefusedWrite, discardWrite, useRefusedWrites } from '@/offline';
import { Button, Notice, Sheet } from '@/ui';
import { MODAL_DISMISSAL_MS } from '@/ui/NativeModal';
import { useOverlayStore } from '@/ui/overlayStore';

/** Lists the queued writes that the server refused. They stay stored until the user closes it. */
export function RefusedWriteNotice() {
  const { t } = useLingui();
  const writes = useRefusedWrites();
  // iOS cannot present a second modal from the root, so this one waits for the other to close.
  const isModalOpen = useOverlayStore(
    ({ dialogHostIds, confirmation }) => dialogHostIds.length > 1 || confirmation !== null,
  );
  const [step, setStep] = useState<'closed' | 'open' | 'closing'>('closed');
  const shouldOpen = step === 'closed' && writes.length > 0 && !isModalOpen;

  useEffect(() => {
    if (!shouldOpen) return;
    // Twice the dismissal, because a closing sheet may open the next modal after one.
    const timer = setTimeout(() => setStep('open'), 2 * MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [shouldOpen]);

  function discardShownWrites() {
    writes.forEach((write) => discardWrite(write.id));
    setStep('closed');
  }

  const count = writes.length;
  return (
    <Sheet
      visible={step === 'open'}
      title={plural(count, { one: 'A change wasn’t saved', other: '# changes weren’t saved' })}
      onClose={() => setStep('closing')}
      onClosed={discardShownWrites}
      footer={<Button label={t`Got it`} onPress={() => setStep('closing')} />}
    >
      {writes.map((write) => {
        const { title, reason } = describeRefusedWrite(write);
        return <Notice key={write.id} tone="danger" title={title} message={reason} />;
      })}
    </Sheet>
  );
}

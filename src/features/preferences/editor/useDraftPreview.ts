import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { usePreviewQuery, type SetValues } from '../queries';

const DEBOUNCE_MS = 300;

/** The server's reading of the draft, updated shortly after the buyer stops typing. */
export function useDraftPreview(control: Control<SetValues>, setId: string | undefined) {
  const criteria = useWatch({
    control,
    compute: ({ name, purpose, areaLabel, alertsOn, ...values }) => values,
  });
  const [draft] = useDebounce(criteria, DEBOUNCE_MS);
  const hasValidPrices = !Number.isNaN(draft.priceMin) && !Number.isNaN(draft.priceMax);
  const query = usePreviewQuery(hasValidPrices ? { ...draft, setId } : null);

  // A failure lasts until a later draft is answered, or its notice would blink at every pause.
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  if (!query.isFetching && query.isError !== hasPreviewFailed) setHasPreviewFailed(query.isError);
  return { preview: hasPreviewFailed ? undefined : query.data, hasPreviewFailed };
}

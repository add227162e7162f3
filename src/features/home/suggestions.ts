import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import type { PreferenceSet, SetValues } from '@/features/preferences/queries';
import { featureLabels } from '@/features/property/labels';
import { formatCompactPrice } from '@/lib';

interface SuggestedChange {
  title: string;
  condition: string;
  values: Partial<SetValues>;
}

export function describeSuggestion(
  set: PreferenceSet,
  suggestion: Schemas['Suggestion'],
): SuggestedChange {
  const { additionalCount, priceMax, bedsMin, bathsMin, removedMustHave } = suggestion;
  const title = plural(additionalCount, { one: '# more home', other: '# more homes' });

  switch (suggestion.field) {
    case 'priceMax': {
      const increase = formatCompactPrice((priceMax ?? 0) - (set.priceMax ?? 0));
      const condition = t`if your maximum were ${increase} higher`;
      return { title, condition, values: { priceMax } };
    }
    case 'bedsMin': {
      const condition = bedsMin ? t`with ${bedsMin}+ beds` : t`with any number of beds`;
      return { title, condition, values: { bedsMin } };
    }
    case 'bathsMin': {
      const condition = bathsMin ? t`with ${bathsMin}+ baths` : t`with any number of baths`;
      return { title, condition, values: { bathsMin } };
    }
    case 'mustHaves': {
      const feature = removedMustHave ? i18n._(featureLabels[removedMustHave]) : '';
      const mustHaves = set.mustHaves.filter((mustHave) => mustHave !== removedMustHave);
      return { title, condition: t`without the must-have “${feature}”`, values: { mustHaves } };
    }
  }
}

import { useLingui } from '@lingui/react/macro';
import { Linking } from 'react-native';

import { GroupedList, GroupedRow, Icon, useIsLargeText } from '@/ui';

/** The sources of the bundled geographic data, each linked to its license. */
export function MapCredits() {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const credits = [
    {
      title: t`© OpenStreetMap contributors`,
      subtitle: t`Chicago streets and places, and the Hudson River. Open Database License 1.0.`,
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      title: t`GeoNames`,
      subtitle: t`Place names and ZIP codes, adapted. Creative Commons Attribution 4.0.`,
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {
      title: t`GSHHG, by Paul Wessel and Walter H. F. Smith`,
      subtitle: t`Coasts, lakes and rivers, adapted. GNU Lesser General Public License 3.0.`,
      url: 'https://www.gnu.org/licenses/lgpl-3.0.html',
    },
    {
      title: t`Natural Earth, U.S. Census Bureau and OurAirports`,
      subtitle: t`Highways, borders, ZIP code areas and airports. Public domain.`,
      url: 'https://www.naturalearthdata.com/about/terms-of-use/',
    },
  ];

  return (
    <GroupedList footer={t`The map is stored on your phone. It may not show recent roads.`}>
      {credits.map(({ url, ...text }) => (
        <GroupedRow
          key={url}
          {...text}
          trailing={isLargeText ? null : <Icon name="open-outline" size={18} color="muted" />}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </GroupedList>
  );
}

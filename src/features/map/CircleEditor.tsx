import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme';
import { Button } from '@/ui';

import { CircleEditorWindow } from './CircleEditorWindow';
import { computeCircleBounds } from './geometry';
import { MapAttribution } from './MapAttribution';
import { MapView } from './MapView';
import { RadiusControl } from './RadiusControl';
import type { SearchCircle } from './types';

interface CircleEditorProps {
  value: SearchCircle;
  onChange: (circle: SearchCircle) => void;
}

/** A form field for the search circle. Its own map is static, so the form keeps scrolling. */
export function CircleEditor({ value, onChange }: CircleEditorProps) {
  const { t } = useLingui();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className="gap-3">
      <View className="h-60 overflow-hidden rounded-xl">
        <MapView isStatic focus={computeCircleBounds(value)} circle={value} />
        <Pressable aria-hidden className="flex-1" onPress={() => setIsEditing(true)} />
        <View className="absolute right-2.5 top-2.5 rounded-md" style={shadows.thumb}>
          <Button
            label={t`Adjust`}
            accessibilityLabel={t`Adjust on map`}
            icon="move"
            variant="light"
            size="small"
            onPress={() => setIsEditing(true)}
          />
        </View>
        <MapAttribution />
      </View>
      <RadiusControl
        radiusMi={value.radiusMi}
        onChange={(radiusMi) => onChange({ ...value, radiusMi })}
      />
      {isEditing && (
        <CircleEditorWindow
          initialCircle={value}
          onCancel={() => setIsEditing(false)}
          onDone={(circle) => {
            setIsEditing(false);
            onChange(circle);
          }}
        />
      )}
    </View>
  );
}

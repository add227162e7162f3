import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { findNearestZip } from '@/features/places';
import { ActionBar, Button, ModalWindow, Screen } from '@/ui';

import { computeCircleBounds } from './geometry';
import { MapAttribution } from './MapAttribution';
import { MapView } from './MapView';
import { RadiusControl } from './RadiusControl';
import type { SearchCircle } from './types';

interface CircleEditorWindowProps {
  initialCircle: SearchCircle;
  onDone: (circle: SearchCircle) => void;
  onCancel: () => void;
}

/** The full-screen map on which the circle is moved and resized. */
export function CircleEditorWindow({ initialCircle, onDone, onCancel }: CircleEditorWindowProps) {
  const { t } = useLingui();
  const [circle, setCircle] = useState(initialCircle);
  // Moving the circle leaves the map still; only a new radius refits it.
  const [focusedCircle, setFocusedCircle] = useState(initialCircle);
  const centerLabel = findNearestZip(circle.centerLat, circle.centerLng)?.detail;

  function changeCircle(changedCircle: SearchCircle): void {
    setCircle(changedCircle);
    if (changedCircle.radiusMi !== circle.radiusMi) setFocusedCircle(changedCircle);
  }

  return (
    <ModalWindow onClose={onCancel} animationType="fade">
      <Screen
        title={t`Draw your area`}
        subtitle={t`Tap the map to move the circle, or drag its handles.`}
        showBack
        onBack={onCancel}
      >
        <View className="flex-1">
          <MapView
            focus={computeCircleBounds(focusedCircle)}
            recenterBounds={computeCircleBounds(circle)}
            circle={circle}
            onCircleChange={async (changedCircle) => changeCircle(changedCircle)}
          />
          <MapAttribution />
        </View>
        <ActionBar
          caption={centerLabel && t`Around ${centerLabel}`}
          error={centerLabel ? null : t`Move the circle to a place in the United States.`}
        >
          <View className="flex-1 gap-1">
            <RadiusControl
              radiusMi={circle.radiusMi}
              onChange={(radiusMi) => changeCircle({ ...circle, radiusMi })}
            />
            <Button
              label={t`Use this area`}
              disabled={!centerLabel}
              onPress={() => onDone(circle)}
            />
          </View>
        </ActionBar>
      </Screen>
    </ModalWindow>
  );
}

import { useLingui } from '@lingui/react/macro';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { Pressable, View } from 'react-native';

import { formatDate, formatDay } from '@/lib';
import { Text, useIsLargeText } from '@/ui';

import type { Bubble } from './bubbles';
import { DeliveryLine } from './DeliveryLine';
import { SharedHomeCard } from './SharedHomeCard';

function DayLabel({ date }: { date: Date }) {
  const { t } = useLingui();
  let label = isThisYear(date) ? formatDay(date) : formatDate(date);
  if (isToday(date)) label = t`Today`;
  if (isYesterday(date)) label = t`Yesterday`;
  return (
    <Text variant="caption" weight="semibold" color="muted" className="py-3 text-center">
      {label}
    </Text>
  );
}

interface MessageBubbleProps {
  bubble: Bubble;
  counterpartName: string;
  buyerId?: string;
  onOpenActions: (bubble: Bubble) => void;
}

export function MessageBubble({
  bubble,
  counterpartName,
  buyerId,
  onOpenActions,
}: MessageBubbleProps) {
  const { t } = useLingui();
  const { text, property, state, startsDay, endsGroup } = bubble;
  const isOwn = state !== 'received';
  const isLargeText = useIsLargeText();
  const tailClassName = isOwn ? 'rounded-br-sm' : 'rounded-bl-sm';
  const openActions = () => onOpenActions(bubble);

  return (
    <View className="px-4">
      {startsDay && <DayLabel date={bubble.at} />}
      <View
        className={`gap-1 ${isOwn ? 'items-end' : 'items-start'} ${endsGroup ? 'pb-3' : 'pb-1'}`}
      >
        {property && (
          <SharedHomeCard property={property} buyerId={buyerId} onLongPress={openActions} />
        )}
        {text ? (
          <Pressable
            accessibilityLabel={isOwn ? t`You: ${text}` : `${counterpartName}: ${text}`}
            accessibilityActions={[{ name: 'longpress', label: t`Message options` }]}
            onAccessibilityAction={openActions}
            onLongPress={openActions}
            className={`min-h-11 ${isLargeText ? 'max-w-[90%]' : 'max-w-[80%]'} justify-center rounded-xl px-3.5 py-2 active:opacity-80 ${isOwn ? 'bg-accent' : 'bg-surface'} ${endsGroup ? tailClassName : ''}`}
          >
            <Text color={isOwn ? 'onAccent' : 'primary'}>{text}</Text>
          </Pressable>
        ) : null}
        {endsGroup && <DeliveryLine bubble={bubble} />}
      </View>
    </View>
  );
}

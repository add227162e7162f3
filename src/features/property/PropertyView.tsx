import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { MatchExplanation } from '@/features/match-explanation';
import { ShareHomeSheet } from '@/features/messages';
import { formatStreet } from '@/features/property-card';
import { TriageButtons, useTriageState } from '@/features/triage';
import { formatPrice } from '@/lib';
import { useCurrentUser } from '@/session';
import { ActionBar, Button, Card, QueryView, useBottomClearance } from '@/ui';

import { BuyerActionBar } from './BuyerActionBar';
import { CollapsingHeader } from './CollapsingHeader';
import { CONTENT_OVERLAP, ParallaxPhotos } from './photos/ParallaxPhotos';
import { usePhotoHeight } from './photos/usePhotoHeight';
import { SectionsSkeleton } from './PropertySkeleton';
import type { PropertyDetail, PropertySummary, usePropertyQuery } from './queries';
import { AboutSection } from './sections/AboutSection';
import { FeaturesSection } from './sections/FeaturesSection';
import { Headline } from './sections/Headline';
import { KeyFacts } from './sections/KeyFacts';
import { ListingFactsSection } from './sections/ListingFactsSection';
import { LocationSection } from './sections/LocationSection';
import { PaymentSection } from './sections/PaymentSection';
import { PriceHistorySection } from './sections/PriceHistorySection';
import { ReportPrompt } from './sections/ReportPrompt';
import { TrustNotices } from './sections/TrustNotices';
import { ValueSection } from './sections/ValueSection';
import { isOnMarket } from './status';

/** In points of unscaled text. A shorter window keeps the triage buttons in the content. */
const MIN_HEIGHT_FOR_TWO_ACTION_ROWS = 680;

interface PropertyViewProps {
  /** The detail, or the card while the detail loads. */
  property: PropertySummary;
  query: ReturnType<typeof usePropertyQuery>;
  setId?: string;
  buyerId?: string;
}

function TriageRow({ property, setId }: { property: PropertySummary; setId?: string }) {
  return <TriageButtons property={property} state={useTriageState(property.id)} setId={setId} />;
}

function LoadedSections({ detail }: { detail: PropertyDetail }) {
  return (
    <>
      <AboutSection description={detail.description} />
      <FeaturesSection features={detail.features} />
      <LocationSection detail={detail} />
      <PriceHistorySection history={detail.priceHistory} />
      <ValueSection detail={detail} />
      {isOnMarket(detail) && <PaymentSection detail={detail} />}
      <ListingFactsSection detail={detail} />
    </>
  );
}

export function PropertyView({ property, query, setId, buyerId }: PropertyViewProps) {
  const { t } = useLingui();
  const { role } = useCurrentUser();
  const bottomClearance = useBottomClearance();
  const { height, fontScale } = useWindowDimensions();
  const [isSharing, setIsSharing] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const detail = query.data;
  const isBuyer = role === 'buyer';
  const photoHeight = usePhotoHeight(property.photoCount > 0);
  const fitsTwoActionRows = height / fontScale >= MIN_HEIGHT_FOR_TWO_ACTION_ROWS;
  const triageRow = <TriageRow property={property} setId={setId} />;
  const share = {
    label: isBuyer ? t`Share to agent` : t`Share with a client`,
    onPress: () => setIsSharing(true),
  };

  return (
    <View className="flex-1 bg-page">
      <CollapsingHeader
        title={formatPrice(property.price)}
        subtitle={formatStreet(property)}
        contentTop={photoHeight - CONTENT_OVERLAP}
        scrollOffset={scrollOffset}
        share={isBuyer ? share : undefined}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        // The report sheet is a descendant, and its button must work while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <ParallaxPhotos
          photos={property.photos}
          photoCount={property.photoCount}
          height={photoHeight}
          scrollOffset={scrollOffset}
        />
        <View
          className="grow gap-8 rounded-t-2xl bg-page px-4 pt-5"
          style={{ marginTop: -CONTENT_OVERLAP, paddingBottom: bottomClearance }}
        >
          <View className="gap-4">
            <Headline property={property} detail={detail} />
            <TrustNotices property={property} detail={detail} />
            <KeyFacts property={property} />
            {isBuyer && !fitsTwoActionRows && <Card padded={false}>{triageRow}</Card>}
          </View>
          {isBuyer && isOnMarket(property) && (
            <MatchExplanation propertyId={property.id} setId={setId} />
          )}
          <QueryView query={query} skeleton={<SectionsSkeleton />}>
            {(loadedDetail) => <LoadedSections detail={loadedDetail} />}
          </QueryView>
          {isBuyer && (
            <ReportPrompt propertyId={property.id} isReported={detail?.reportedByMe ?? false} />
          )}
        </View>
      </Animated.ScrollView>
      {isBuyer && (
        <BuyerActionBar
          property={property}
          setId={setId}
          triageButtons={fitsTwoActionRows ? triageRow : undefined}
        />
      )}
      {role === 'agent' && (
        <ActionBar>
          <Button icon="paper-plane-outline" className="flex-1" {...share} />
        </ActionBar>
      )}
      {role !== 'operator' && (
        <ShareHomeSheet
          property={property}
          buyerId={buyerId}
          visible={isSharing}
          onClose={() => setIsSharing(false)}
        />
      )}
    </View>
  );
}

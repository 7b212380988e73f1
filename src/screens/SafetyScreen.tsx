import { type ReactElement, useState } from 'react';
import { DetailScroll } from '../components/report/DetailScroll';
import { DetailSection } from '../components/report/DetailSection';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { ComplaintsDetail } from '../components/safety/ComplaintsDetail';
import { CrashTestsDetail } from '../components/safety/CrashTestsDetail';
import { InvestigationsDetail } from '../components/safety/InvestigationsDetail';
import { RatingsDetail } from '../components/safety/RatingsDetail';
import { RecallCheckButton } from '../components/safety/RecallCheckButton';
import { RecallsDetail } from '../components/safety/RecallsDetail';
import { SafetyEquipmentDetail } from '../components/safety/SafetyEquipmentDetail';
import { useSectionData } from '../hooks/useSections';
import type { StackScreenProps } from '../navigation/routes';

export function SafetyScreen({ route }: StackScreenProps<'Safety'>): ReactElement {
  const { vin } = route.params;
  const [variantLabel, setVariantLabel] = useState<string | null>(null);
  const hasRatingData = useSectionData(vin, 'safetyRatings') !== null;
  const hasRecallData = useSectionData(vin, 'recalls') !== null;
  return (
    <VehicleScreen vin={vin} title="Safety">
      {vehicle => (
        <DetailScroll
          {...route.params}
          parts={{
            safety: (
              <DetailSection vin={vin} sections={['safetyRatings']} title="Safety ratings">
                {({ safetyRatings }) => (
                  <RatingsDetail
                    safetyRatings={safetyRatings}
                    variantLabel={variantLabel}
                    onSelectVariant={setVariantLabel}
                  />
                )}
              </DetailSection>
            ),
            ...(hasRatingData && {
              crashTests: (
                <DetailSection vin={vin} sections={['safetyRatings']} title="Crash tests">
                  {({ safetyRatings }) => (
                    <CrashTestsDetail safetyRatings={safetyRatings} variantLabel={variantLabel} />
                  )}
                </DetailSection>
              ),
            }),
            recalls: (
              <>
                <DetailSection vin={vin} sections={['recalls']} title="Recalls">
                  {({ recalls }) => <RecallsDetail vin={vin} recalls={recalls.recalls} />}
                </DetailSection>
                {!hasRecallData && <RecallCheckButton vin={vin} />}
              </>
            ),
            complaints: (
              <DetailSection vin={vin} sections={['complaints']} title="Owner complaints">
                {({ complaints }) => (
                  <ComplaintsDetail complaints={complaints} vehicleYear={vehicle.year} />
                )}
              </DetailSection>
            ),
            investigations: (
              <DetailSection vin={vin} sections={['investigations']} title="Investigations">
                {({ investigations }) => <InvestigationsDetail {...investigations} />}
              </DetailSection>
            ),
            safetyEquipment: <SafetyEquipmentDetail vehicle={vehicle} />,
          }}
        />
      )}
    </VehicleScreen>
  );
}

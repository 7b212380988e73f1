import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSectionData } from '../../hooks/useSections';
import { listAdvisories } from '../../utils/safety/recalls';
import { Banner } from '../Banner';
import { ADVISORY_COPY } from '../../utils/safety/advisoryCopy';
import { RecallCheckButton } from './RecallCheckButton';

interface RecallAdvisoriesProps {
  vin: string;
}

/** The urgent warnings at the top of the Report. They do not depend on the module layout. */
export function RecallAdvisories({ vin }: RecallAdvisoriesProps): ReactElement {
  const advisories = listAdvisories(useSectionData(vin, 'recalls')?.recalls ?? []);
  return (
    <>
      {advisories.map((advisory, index) => {
        const { icon, label, advice } = ADVISORY_COPY[advisory];
        return (
          <Banner
            key={advisory}
            icon={icon}
            tone="error"
            title={`Urgent recall: ${label}`}
            message={advice}
          >
            {index === advisories.length - 1 && (
              <View style={styles.action}>
                <RecallCheckButton vin={vin} />
              </View>
            )}
          </Banner>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: 4 },
});

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfigurationPicker } from '../fuel/ConfigurationPicker';
import type { ModuleCardProps } from '../report/defineModule';
import { ScreenScroll } from '../ScreenScroll';
import { StickerFields } from './StickerFields';
import { StickerPreview } from './StickerPreview';
import { StickerSkeleton } from './StickerSkeleton';
import { useSticker } from './useSticker';

export function StickerEditor({ vehicle }: ModuleCardProps): ReactElement {
  const { sticker, isLoading, retryFailedSections } = useSticker(vehicle);
  return (
    <ScreenScroll>
      {retryFailedSections && (
        <Banner
          icon={CloudAlert}
          tone="warning"
          title="Some ratings didn't load"
          message="You can still print the sticker without them."
        >
          <Button
            isCompact
            variant="secondary"
            label="Retry"
            icon={RotateCw}
            onPress={retryFailedSections}
          />
        </Banner>
      )}
      {isLoading ? <StickerSkeleton /> : <StickerPreview sticker={sticker} />}
      <ConfigurationPicker vin={vehicle.vin} />
      <StickerFields vehicle={vehicle} />
    </ScreenScroll>
  );
}

import { type ReactElement, useState } from 'react';
import { API_LIMITS } from '../../services/api/generated/limits';
import { formatCount } from '../../utils/format';
import { listEquipment } from '../../utils/sticker/equipment';
import { InputTile } from '../InputTile';
import type { ModuleCardProps } from '../report/defineModule';
import { AskingPriceTile, MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { TextTile } from '../TextTile';
import { EquipmentSheet } from './EquipmentSheet';
import { PriceHint } from './PriceHint';
import { useStickerDraft } from './useStickerDraft';

export function StickerFields({ vehicle }: ModuleCardProps): ReactElement {
  const { vin } = vehicle;
  const [draft, updateDraft] = useStickerDraft(vin);
  const [isEditingEquipment, setIsEditingEquipment] = useState(false);
  const equipment = listEquipment(vehicle, draft);

  return (
    <>
      <Row>
        <AskingPriceTile vin={vin} />
        <MileageTile vin={vin} isAssumptionHidden />
      </Row>
      <PriceHint vin={vin} />
      <Row>
        <InputTile
          label="Equipment"
          value={equipment.length > 0 ? formatCount(equipment.length, 'item') : null}
          onPress={() => setIsEditingEquipment(true)}
        />
      </Row>
      <TextTile
        label="Contact"
        placeholder="Your name and phone or email"
        maxLength={API_LIMITS.StickerDraft.contact.maxLength}
        value={draft.contact}
        onChange={contact => updateDraft({ contact })}
      />
      <TextTile
        multiline
        label="Description"
        placeholder="Owners, service history, condition"
        maxLength={API_LIMITS.StickerDraft.description.maxLength}
        value={draft.description}
        onChange={description => updateDraft({ description })}
      />
      {isEditingEquipment && (
        <EquipmentSheet
          vehicle={vehicle}
          selectedNames={equipment}
          onChange={names => updateDraft({ equipment: names.map(name => ({ name })) })}
          onClose={() => setIsEditingEquipment(false)}
        />
      )}
    </>
  );
}

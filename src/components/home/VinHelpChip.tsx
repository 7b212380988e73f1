import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { Chip } from '../Chip';
import { IconLabel } from '../IconLabel';
import { Sheet } from '../Sheet';

const TITLE = 'Where is my VIN?';

const VIN_LOCATIONS = [
  { icon: DoorOpen, title: "Driver's door", subtitle: 'On the label in the jamb, with a barcode.' },
  { icon: CarFront, title: 'Windshield', subtitle: "At the bottom corner on the driver's side." },
  { icon: FileText, title: 'Paperwork', subtitle: 'On the title, registration or insurance card.' },
  { icon: Globe, title: 'Online listing', subtitle: 'In the details. Copy it and paste it here.' },
];

export function VinHelpChip(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon={CircleQuestionMark} label={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          {VIN_LOCATIONS.map(location => (
            <IconLabel key={location.title} {...location} />
          ))}
        </Sheet>
      )}
    </>
  );
}

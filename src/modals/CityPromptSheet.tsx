import {BottomSheet} from './BottomSheet';
import {CityPrompt, type CityPromptProps} from './CityPrompt';

interface CityPromptSheetProps extends CityPromptProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the app-wide search origin. To pick a city for another purpose, use `CitySearch`. */
export function CityPromptSheet({isOpen, onClose, failure, onChosen}: CityPromptSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} title="Where are you looking?" onClose={onClose} isTall>
      <CityPrompt
        failure={failure}
        onChosen={() => {
          onClose();
          onChosen?.();
        }}
      />
    </BottomSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import ChoiceRow from '@/components/ChoiceRow';
import Dialog from '@/components/Dialog';
import { useTranslation } from '@/hooks/useTranslation';

import type { ShopFilter, ShopIndex } from './shopSearch';

type ShopFilterChipsProps = {
  index: ShopIndex;
  filter: ShopFilter;
  onChange: (filter: ShopFilter) => void;
};

export default function ShopFilterChips({
  index,
  filter,
  onChange,
}: ShopFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingArea, setIsChoosingArea] = useState(false);
  const closeDialog = () => setIsChoosingArea(false);

  const handleAreaChipPress = () => {
    Keyboard.dismiss();
    setIsChoosingArea(true);
  };

  const handleAreaPress = (area: string | null) => {
    closeDialog();
    onChange({ ...filter, area });
  };

  return (
    <>
      <ChipRow>
        {index.areas.length > 0 && (
          <Chip
            label={filter.area ?? t('shops.area')}
            isSelected={filter.area !== null}
            trailingIcon="chevron-down"
            onPress={handleAreaChipPress}
          />
        )}
        {[null, ...index.genres].map((genre) => (
          <Chip
            key={genre ?? 'all'}
            label={t(genre ? `shops.genres.${genre}` : 'common.all')}
            isSelected={genre === filter.genre}
            onPress={() => onChange({ ...filter, genre })}
          />
        ))}
      </ChipRow>
      <Dialog
        isVisible={isChoosingArea}
        title={t('shops.chooseArea')}
        actions={<Button label={t('common.close')} variant="text" onPress={closeDialog} />}
        onDismiss={closeDialog}
      >
        <View role="radiogroup">
          {[null, ...index.areas].map((area) => (
            <ChoiceRow
              key={area ?? ''}
              title={area ?? t('shops.allAreas')}
              isChecked={area === filter.area}
              onPress={() => handleAreaPress(area)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

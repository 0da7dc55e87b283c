import { MOODS } from '@meal-planner/kitchen';
import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { changeWish } from '../../store/ideas';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import Toggle from '../common/Toggle';

const WishBar = ({ wish }) => {
  const t = useWords();
  return (
    <View>
      <ChipStrip>
        {MOODS.map((mood) => (
          <Chip
            key={mood}
            title={t(`moods.${mood}`)}
            selected={wish.mood === mood}
            onPress={() => changeWish({ mood: wish.mood === mood ? null : mood })}
          />
        ))}
      </ChipStrip>
      <Toggle
        title={t('today.nothingToBuy')}
        value={wish.readyOnly}
        onChange={(readyOnly) => changeWish({ readyOnly })}
      />
    </View>
  );
};

export default memo(WishBar);

import { useNavigation } from '@react-navigation/native';
import { leaveForm } from '../utils/navigate';

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Gives `finish(tab)`, which leaves a form whose work is saved: back, or to a tab. Changing screens
 * is slow to draw, so the save's confirmation shows first.
 */
export const useFinish = () => {
  const navigation = useNavigation();
  return async (tab) => {
    await nextPaint();
    // The cook may have gone back already.
    if (navigation.isFocused()) leaveForm(tab);
  };
};

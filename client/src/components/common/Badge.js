import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { groundOf } from '../../constants/paints';
import { corners, space, tones } from '../../constants/tokens';
import Words from './Words';

const Badge = ({ title, tone = 'plain' }) => (
  <Words
    variant="badge"
    colour={tones[tone].text}
    style={[styles.badge, groundOf(tones[tone].ground)]}
  >
    {title}
  </Words>
);

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corners.sm,
  },
});

export default memo(Badge);

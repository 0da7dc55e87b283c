import { dayOf, momentOf, timeOf } from '@meal-planner/kitchen/dates.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { layout } from '../../constants/layout';
import { palette } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { formatDay, formatTime } from '../../utils/formatDay';
import FieldFrame, { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';
import Words from './Words';

const MODES = {
  date: {
    icon: 'calendar-outline',
    iosDisplay: 'inline',
    toDate: (day) => momentOf(day),
    fromDate: dayOf,
    word: (day, language) => formatDay(day, language, 'year'),
  },
  time: {
    icon: 'time-outline',
    iosDisplay: 'spinner',
    toDate: (time) => momentOf(dayOf(new Date()), time),
    fromDate: timeOf,
    word: formatTime,
  },
};

/** The phone's own picker for a day (`YYYY-MM-DD`, or null) or, with mode 'time', an `HH:mm`. */
const MomentField = ({ label, mode = 'date', value, onChange, error, style }) => {
  const t = useWords();
  const [isOpen, setOpen] = useState(false);
  const { icon, iosDisplay, toDate, fromDate, word } = MODES[mode];
  const shown = value ? word(value, t.language) : t('common.noDate');

  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!isOpen);
    // iOS opens on today and reports only a change from that.
    if (Platform.OS === 'ios' && !isOpen && !value) onChange(fromDate(new Date()));
  };
  const choose = (event, date) => {
    // iOS reports each turn of a wheel, and stays open; Android reports the finished choice.
    if (Platform.OS === 'android') setOpen(false);
    onChange(fromDate(date));
  };

  return (
    <FieldFrame label={label} error={error} style={style}>
      <Touchable
        label={`${label}, ${shown}`}
        aria-expanded={isOpen}
        onPress={toggle}
        style={[layout.row, fieldStyles.box]}
      >
        <Words variant="input" style={layout.fill}>
          {shown}
        </Words>
        <Icon name={icon} colour={palette.muted} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? iosDisplay : 'default'}
          locale={t.language}
          value={value ? toDate(value) : new Date()}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default MomentField;

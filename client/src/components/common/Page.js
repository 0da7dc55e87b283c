import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { palette, shadows, sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useToast } from '../../store/toast';
import Backdrop from './Backdrop';
import IconButton from './IconButton';
import Words from './Words';

// A toast takes the title's place while it shows.
const Title = (props) => {
  const isCovered = useToast(({ toast }) => toast !== null);
  return <Words aria-level={1} style={isCovered && styles.covered} {...props} />;
};

/**
 * A screen's frame: backdrop, title with `actions`, content and a pinned `footer`. The content
 * scrolls, unless it is a list that does so itself (`hasList`). A tab's page has no `onBack`.
 */
const Page = ({ title, onBack, actions, footer, hasList, isTab, children }) => {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const bottom = isTab ? 0 : insets.bottom;
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: insets.top }]}>
        <View style={[layout.row, styles.header]}>
          {onBack && (
            <IconButton icon="arrow-back" kind="soft" label={t('common.back')} onPress={onBack} />
          )}
          <View style={layout.fill}>
            {title && <Title variant={onBack ? 'title' : 'display'}>{title}</Title>}
          </View>
          {actions}
        </View>
        {hasList ? (
          <View style={[layout.fill, !footer && { paddingBottom: bottom }]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom: bottom + space.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[layout.row, styles.footer, { paddingBottom: bottom + space.snug }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  header: {
    minHeight: sizes.touch + space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  covered: { opacity: 0 },
  content: { gap: space.snug, paddingHorizontal: space.md, paddingBottom: space.md },
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: space.md,
    paddingTop: space.snug,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});

export default Page;

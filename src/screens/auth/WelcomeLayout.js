import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, Column, Gradient, Logo, Screen, Text} from '../../components';
import {CARD_GAP, radii, useTheme} from '../../theme';

// In a shorter window, the full-size logo and title push the last button off the screen.
const MIN_FULL_SIZE_HEIGHT = 700;

/** The frame of the signed-out screens: logo, title, a form card, and `bottom` below it. */
export function WelcomeLayout({header, title, message, bottom, children}) {
  const {gradients} = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <Screen
      header={header}
      background={
        <Gradient colors={gradients.welcome} style={styles.gradient} />
      }>
      <Column
        gap={8}
        align="center"
        style={[styles.hero, isCompact && styles.compactHero]}>
        {!(isCompact && header) && <Logo size={isCompact ? 48 : 76} />}
        <Text
          role="heading"
          variant={isCompact ? 'title2' : 'title1'}
          align="center"
          style={!isCompact && styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      <Card gap={CARD_GAP} style={styles.card}>
        {children}
      </Card>
      <Column gap={10} style={styles.bottom}>
        {bottom}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: {height: '45%'},
  hero: {flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 16},
  compactHero: {paddingVertical: 2},
  title: {marginTop: 12},
  message: {maxWidth: 260},
  card: {borderRadius: radii.hero},
  bottom: {flexGrow: 2, justifyContent: 'flex-end'},
});

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COUNTRIES, CURRENCY_BY_COUNTRY} from '../domain/money';
import {createThemedStyles, radii} from '../theme';
import {OptionCard} from './Choices';
import {Column} from './Stack';
import {Text} from './Text';

/** The three countries, each with its currency. */
export function CountryOptions({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" gap={8}>
      {COUNTRIES.map(country => (
        <OptionCard
          key={country}
          title={t(`common.countries.${country}`)}
          subtitle={t(`common.currencies.${CURRENCY_BY_COUNTRY[country]}`)}
          isSelected={country === value}
          onPress={() => onChange(country)}
          left={
            <View
              aria-hidden
              style={[styles.code, country === value && styles.selectedCode]}>
              <Text
                variant="small"
                weight="semibold"
                color={country === value ? 'onButton' : 'grey'}>
                {country}
              </Text>
            </View>
          }
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.field,
    backgroundColor: tones.grey.fill,
  },
  selectedCode: {backgroundColor: colors.buttonBackground},
}));

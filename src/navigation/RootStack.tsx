import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { useTranslator } from '../hooks/useTranslator';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { FormsScreen } from '../screens/activity/FormsScreen';
import { LedgerScreen } from '../screens/activity/ledger/LedgerScreen';
import { AppPickerScreen } from '../screens/appPicker/AppPickerScreen';
import { CelebrationScreen } from '../screens/CelebrationScreen';
import { DailyResetScreen } from '../screens/dailyReset/DailyResetScreen';
import { ResetRunScreen } from '../screens/dailyReset/ResetRunScreen';
import { ResetSummaryScreen } from '../screens/dailyReset/ResetSummaryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LimitSettingScreen } from '../screens/limits/LimitSettingScreen';
import { LimitsScreen } from '../screens/limits/LimitsScreen';
import { QuietRangeScreen } from '../screens/limits/QuietRangeScreen';
import { NotificationOfferScreen } from '../screens/onboarding/NotificationOfferScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaidTierScreen } from '../screens/paidTier/PaidTierScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { EarningGuideScreen } from '../screens/settings/EarningGuideScreen';
import { HealthNoticeScreen } from '../screens/settings/HealthNoticeScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ConstellationScreen } from '../screens/sky/ConstellationScreen';
import { CreatureNameScreen } from '../screens/sky/CreatureNameScreen';
import { SkyCreditsScreen } from '../screens/sky/SkyCreditsScreen';
import { SkyScreen } from '../screens/sky/SkyScreen';
import { SpendScreen } from '../screens/spend/SpendScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportResultScreen } from '../screens/transfer/ImportResultScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { WorkoutScreen } from '../screens/workout/WorkoutScreen';
import { useServices } from '../services/ServicesContext';
import { selectHasSpendLimit } from '../store/selectors';
import { useAppState } from '../store/StoreContext';
import { lightPalette, nightPalette } from '../theme/colors';
import { fontNames } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import type { RouteParameters } from './routes';
import { ScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<RouteParameters>();

const NIGHT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: nightPalette.background },
};
/** A scene with its own close button. A swipe does not leave it. */
const SCENE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 350,
  gestureEnabled: false,
};
const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade' };

export function RootStack() {
  const { getText } = useTranslator();
  const { sheetOptions } = useServices();
  const palette = usePalette();
  const isOnboarded = useAppState((state) => state.data.settings.disclaimerAcceptedAt !== null);
  const isSpendScene = useAppState(selectHasSpendLimit);

  const headerOptions: NativeStackNavigationOptions = {
    statusBarStyle: palette === lightPalette ? 'dark' : 'light',
    headerShadowVisible: false,
    headerTintColor: palette.tint,
    headerTitleStyle: { fontFamily: fontNames.semibold, color: palette.text },
    headerLargeTitleStyle: { fontFamily: fontNames.displayBold, color: palette.text },
  };

  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
      screenOptions={{ statusBarStyle: 'light' }}
      screenLayout={({ children, route }) => (
        <ScreenLayout isSheet={route.name === 'Spend' && !isSpendScene}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ headerShown: false, title: getText('titles.home') }}
      />
      <Stack.Screen
        name="Spend"
        component={SpendScreen}
        options={isSpendScene ? { ...NIGHT_OPTIONS, ...SCENE_OPTIONS } : sheetOptions}
      />
      <Stack.Group screenOptions={NIGHT_OPTIONS}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          options={{ ...SCENE_OPTIONS, title: getText('titles.export') }}
        />
        <Stack.Screen
          name="Import"
          component={ImportScreen}
          options={{ ...SCENE_OPTIONS, title: getText('titles.import') }}
        />
        <Stack.Screen
          name="ImportResult"
          component={ImportResultScreen}
          options={{ title: getText('titles.import') }}
        />
        <Stack.Screen
          name="NotificationOffer"
          component={NotificationOfferScreen}
          options={SCENE_OPTIONS}
        />
        <Stack.Screen
          name="Workout"
          component={WorkoutScreen}
          options={{ ...SCENE_OPTIONS, title: getText('titles.workout') }}
        />
        <Stack.Screen
          name="DailyReset"
          component={DailyResetScreen}
          options={{ ...SCENE_OPTIONS, title: getText('titles.dailyReset') }}
        />
        <Stack.Screen
          name="ResetRun"
          component={ResetRunScreen}
          options={{ ...SCENE_OPTIONS, ...FADE_OPTIONS }}
        />
        <Stack.Screen name="ResetSummary" component={ResetSummaryScreen} options={FADE_OPTIONS} />
        <Stack.Screen
          name="PaidTier"
          component={PaidTierScreen}
          options={{ ...SCENE_OPTIONS, title: getText('titles.paidTier') }}
        />
        <Stack.Screen
          name="SessionSummary"
          component={SessionSummaryScreen}
          options={FADE_OPTIONS}
        />
        <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="Sky" component={SkyScreen} />
        <Stack.Screen name="Constellation" component={ConstellationScreen} />
        <Stack.Screen name="SkyCredits" component={SkyCreditsScreen} />
        <Stack.Screen name="CreatureName" component={CreatureNameScreen} options={SCENE_OPTIONS} />
      </Stack.Group>
      <Stack.Group screenOptions={headerOptions}>
        <Stack.Screen
          name="AppPicker"
          component={AppPickerScreen}
          options={{ title: getText('titles.appPicker') }}
        />
        <Stack.Screen
          name="Activity"
          component={ActivityScreen}
          options={{ title: getText('titles.activity'), headerLargeTitleEnabled: true }}
        />
        <Stack.Screen
          name="Ledger"
          component={LedgerScreen}
          options={{ title: getText('titles.ledger') }}
        />
        <Stack.Screen
          name="Forms"
          component={FormsScreen}
          options={{ title: getText('titles.forms') }}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: getText('titles.settings'), headerLargeTitleEnabled: true }}
        />
        <Stack.Screen
          name="Limits"
          component={LimitsScreen}
          options={{ title: getText('titles.limits'), headerLargeTitleEnabled: true }}
        />
        <Stack.Screen
          name="LimitSetting"
          component={LimitSettingScreen}
          options={({ route }) => ({
            title: getText(`limits.settings.${route.params.name}.title`),
          })}
        />
        <Stack.Screen
          name="QuietRange"
          component={QuietRangeScreen}
          options={{ title: getText('limits.blocks.quietHours') }}
        />
        <Stack.Screen
          name="Language"
          component={LanguageScreen}
          options={{ title: getText('titles.language') }}
        />
        <Stack.Screen
          name="HealthNotice"
          component={HealthNoticeScreen}
          options={{ title: getText('titles.healthNotice') }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: getText('titles.privacy') }}
        />
        <Stack.Screen
          name="EarningGuide"
          component={EarningGuideScreen}
          options={{ title: getText('titles.earningGuide') }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

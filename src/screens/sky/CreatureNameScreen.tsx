import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import * as v from 'valibot';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { InlineNotice } from '../../components/InlineNotice';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { StarField } from '../../components/StarField';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import {
  creatureNameSchema,
  MAX_NAME_LENGTH,
  normalizeName,
} from '../../domain/creature/creatureName';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { getFormName } from '../../i18n/creatureTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';

/** Height in points of the keyboard, the bar, the field and the button, on the tallest keyboard. */
const RESERVED_HEIGHT = 590;
const MAX_CREATURE_SIZE = 140;

export function CreatureNameScreen({ navigation }: ScreenProps<'CreatureName'>) {
  const translator = useTranslator();
  const { getText } = translator;
  const { alerts } = useServices();
  const { setCreatureName, reportError } = useActions();
  const { name: storedName, form } = useAppState((state) => state.data.creature);
  const creatureSize = Math.min(MAX_CREATURE_SIZE, useSafeAreaFrame().height - RESERVED_HEIGHT);
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(storedName ?? '');

  const name = normalizeName(text);
  const isTooLong = name !== null && !v.is(creatureNameSchema, name);
  const isChanged = name !== storedName;
  const hint =
    name === null && isChanged
      ? getText('naming.emptyHint', { formName: getFormName(translator, form) })
      : getText('naming.hint', { maximum: MAX_NAME_LENGTH });

  function saveName(): void {
    if (isTooLong) return;
    setCreatureName(name).catch(reportError);
    navigation.goBack();
  }

  const [requestClose] = useAsyncHandler(async () => {
    const canClose =
      !isChanged ||
      (await alerts.requestConfirmation({
        title: getText('naming.discard.title'),
        message: getText('naming.discard.message'),
        confirmLabel: getText('naming.discard.confirm'),
        cancelLabel: getText('naming.discard.cancel'),
      }));
    if (canClose) navigation.goBack();
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <NightScreen
        topBar={<TopBar title={getText('naming.title')} onClose={requestClose} />}
        actions={
          <PillButton
            title={getText('naming.save')}
            isDisabled={isTooLong || !isChanged}
            onPress={saveName}
          />
        }
        contentStyle={styles.content}
      >
        {!isLargeText && (
          <View style={styles.creature}>
            <StarField />
            {/* The creature hops at each typed character. */}
            <CurrentCreature size={creatureSize} reactionCount={text.length} />
          </View>
        )}
        {/* It has no maxLength, which counts code units and interrupts an input method. */}
        <TextField
          label={getText('naming.label')}
          value={text}
          hasError={isTooLong}
          autoCapitalize="words"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={saveName}
        />
        {isTooLong ? (
          <InlineNotice message={getText('naming.tooLong', { maximum: MAX_NAME_LENGTH })} />
        ) : (
          <AppText variant="footnote" color="secondaryText">
            {hint}
          </AppText>
        )}
      </NightScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { justifyContent: 'flex-start', gap: spacing.sm, paddingVertical: 0 },
  creature: { alignItems: 'center', marginBottom: -spacing.lg },
});

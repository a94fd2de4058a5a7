import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { runInBackground } from '@/store/background';
import { changeRegion } from '@/store/region';
import { useSettingsStore } from '@/store/settings';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import { listRegions } from '@/utils/regions';

import type { SheetProps } from './ConfirmationSheet';
import { SheetHandle } from './SheetHandle';

export function RegionSheet({ onClose }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const [regions] = useState(listRegions);
  const [selectedRegion, setSelectedRegion] = useState(useSettingsStore.getState().region);

  useEffect(() => {
    sheet.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function saveRegion(): void {
    runInBackground(changeRegion(selectedRegion));
    sheet.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      // A drag on the content must turn the iOS picker wheel, not move the sheet.
      enableContentPanningGesture={false}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      topInset={insets.top}
      backdropComponent={Backdrop}
      // The default background and handle are announced as controls.
      backgroundComponent={Background}
      handleComponent={SheetHandle}
    >
      <BottomSheetView
        onAccessibilityEscape={() => sheet.current?.dismiss()}
        style={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm },
        ]}
      >
        <Text role="heading" variant="title">
          Streaming region
        </Text>
        <Text color="textBody">{"We'll show where each film plays in this country."}</Text>
        <View style={styles.pickerFrame}>
          <Picker
            accessibilityLabel="Country"
            testID="region-picker"
            prompt="Streaming region"
            selectedValue={selectedRegion}
            onValueChange={setSelectedRegion}
            dropdownIconColor={colors.text}
            style={[styles.picker, styles.pickerText]}
            itemStyle={styles.pickerText}
          >
            {regions.map(({ code, name }) => (
              <Picker.Item key={code} value={code} label={name} />
            ))}
          </Picker>
        </View>
        <Button label="Done" onPress={saveRegion} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surfaceRaised },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  pickerFrame: {
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  picker: { minHeight: sizes.button, borderWidth: 0, backgroundColor: colors.surface },
  pickerText: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
});

import React, { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import brandIcons from '../assets/generated/brandIcons.json';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes } from '../theme';
import { getGlyphColor, getMonogramColor } from '../theme/serviceColors';
import AppText from './AppText';

const brandIconsById = new Map(Object.entries(brandIcons));

/** The brand's glyph on its colour, or a monogram of `name`. */
function ServiceIcon({ name, catalogId, size = sizes.touchTarget }) {
  const styles = useStyles();
  const brandIcon = brandIconsById.get(catalogId);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (size * radius.icon) / sizes.touchTarget,
    backgroundColor: brandIcon?.color ?? getMonogramColor(name),
  };
  const glyphSize = size * (size < sizes.circle ? 0.62 : 0.52);
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {brandIcon ? (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={brandIcon.path} fill={getGlyphColor(brandIcon.color)} />
        </Svg>
      ) : (
        <AppText
          variant="title"
          color="lightGlyph"
          allowFontScaling={false}
          style={{ fontSize: glyphSize * 0.85, lineHeight: glyphSize * 1.3 }}
        >
          {Array.from(name.trim())[0]?.toUpperCase() ?? '?'}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.iconOutline,
  },
}));

export default memo(ServiceIcon);

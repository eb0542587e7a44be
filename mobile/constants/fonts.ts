export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  display: 'Orbitron_700Bold',
};

export const INPUT_FONT_SIZE = 16;

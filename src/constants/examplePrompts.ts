import cityIllustration from '@/assets/illustrations/example-city.jpg';
import familyIllustration from '@/assets/illustrations/example-family.jpg';
import forestIllustration from '@/assets/illustrations/example-forest.jpg';
import { colors } from '@/styles/tokens';

export const EXAMPLE_PROMPTS = [
  {
    prompt: 'Slow, quiet Japanese family drama',
    illustration: familyIllustration,
    backgroundColor: colors.familyIllustration,
  },
  {
    prompt: 'Lonely people in a neon city at night',
    illustration: cityIllustration,
    backgroundColor: colors.cityIllustration,
  },
  {
    prompt: "Tarkovsky films I haven't seen",
    illustration: forestIllustration,
    backgroundColor: colors.forestIllustration,
  },
];

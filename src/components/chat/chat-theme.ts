import { darkTheme, type Theme } from '@flyerhq/react-native-chat-ui';

import { colorTokens, radiusScale, textStyles } from '@/src/theme/tokens';

const bodyTextStyle = { ...textStyles.body, color: colorTokens.primary };

export const chatTheme: Theme = {
  borders: { ...darkTheme.borders, messageBorderRadius: radiusScale.card },
  colors: {
    ...darkTheme.colors,
    background: colorTokens.transparent,
    primary: colorTokens.action,
    secondary: colorTokens.raised,
  },
  fonts: {
    ...darkTheme.fonts,
    dateDividerTextStyle: { ...textStyles.caption, color: colorTokens.tertiary },
    receivedMessageBodyTextStyle: bodyTextStyle,
    sentMessageBodyTextStyle: bodyTextStyle,
  },
  insets: { messageInsetsHorizontal: 14, messageInsetsVertical: 9 },
};

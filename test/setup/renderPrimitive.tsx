import { render } from '@testing-library/react-native';

import { FormatProvider } from '@/components/FormatProvider';
import { SheetProvider } from '@/components/SheetProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

function Providers({ children }) {
  return (
    <ThemeProvider appearance="dark">
      <FormatProvider locale="en-US" currency="USD">
        <SheetProvider>{children}</SheetProvider>
      </FormatProvider>
    </ThemeProvider>
  );
}

/** Renders `element` in the dark theme, with US dollars on an English phone. */
export function renderPrimitive(element) {
  return render(element, { wrapper: Providers });
}

// The phones' navigators bring headers and transitions that a browser never shows. They also take a screen that is
// behind another out of the layout, where a long list loses its place.
import { Navigator, TabRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';

/**
 * A page mounts when it first comes to the front. When it returns there, the keyboard's focus goes back to where it
 * was.
 * @param {{ isInFront: boolean, render: () => import('react').ReactNode }} props
 */
function Page({ isInFront, render }) {
  const [wasInFront, setWasInFront] = useState(isInFront);
  if (isInFront && !wasInFront) setWasInFront(true);
  const focused = useRef(/** @type {any} */ (null));
  useEffect(() => {
    if (isInFront && document.activeElement === document.body) focused.current?.focus({ preventScroll: true });
  }, [isInFront]);
  return (
    wasInFront && (
      <View
        onFocus={({ target }) => (focused.current = target)}
        aria-hidden={!isInFront}
        style={[StyleSheet.absoluteFill, !isInFront && styles.behind]}
      >
        {render()}
      </View>
    )
  );
}

/** @param {Partial<Parameters<typeof TabPages>[0]>} props */
function Pages({ renderBar }) {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <View style={layout.fill}>
        {state.routes.map(({ key }, index) => (
          <Page key={key} isInFront={index === state.index} render={descriptors[key].render} />
        ))}
      </View>
      {renderBar?.({ current: state.routes[state.index].name, onChoose: (name) => navigation.navigate(name) })}
    </NavigationContent>
  );
}

/** @type {typeof import('./navigators').ScreenStack} */
export const ScreenStack = () => (
  <Navigator>
    <Pages />
  </Navigator>
);

/** @type {typeof import('./navigators').TabPages} */
export const TabPages = ({ names, renderBar }) => (
  <Navigator router={TabRouter}>
    {names.map((name) => (
      <Navigator.Screen key={name} name={name} />
    ))}
    <Pages renderBar={renderBar} />
  </Navigator>
);

const styles = StyleSheet.create({
  // `visibility` keeps the Tab key out of the page, and `contentVisibility` spares the browser laying it out.
  behind: /** @type {{}} */ ({ visibility: 'hidden', contentVisibility: 'hidden' }),
});

import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { browserPorts } from './browser/browser-ports';
import './browser-page.css';
import { DevApp } from './panel/dev-app';
import { getDevSettings } from './panel/dev-settings';

// The bottom sheet's input calls this method, which react-native-web has only by its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField as never;

// Keeps Lottie's renderer in memory, so that the first drawing also shows if the tab is offline.
fetch(lottieWasmUrl)
  .then((response) => response.blob())
  .then((wasm) => setWasmUrl(URL.createObjectURL(wasm)), console.warn);

registerRootComponent(() => <DevApp {...getDevSettings()} ports={browserPorts} />);

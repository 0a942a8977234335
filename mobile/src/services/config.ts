/** Where the server is, and the scheme of links into the app. */

import { Platform } from 'react-native';
import app from '../../app.json';

/** A browser asks the server that sent the page; a simulator, the computer that it runs on. */
const DEFAULT_ORIGIN = Platform.OS === 'web' ? window.location.origin : 'http://localhost:4000';

export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL || DEFAULT_ORIGIN).replace(/\/$/, '');

export const APP_SCHEME = app.expo.scheme;

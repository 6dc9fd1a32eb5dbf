import './src/redux/start/openEarly';

// The screens are a chunk of their own, so the database opens while the browser is still parsing them.
import('expo-router/entry');

// Hermes has no crypto.getRandomValues, which uuid and Firestore need.
import 'react-native-get-random-values';

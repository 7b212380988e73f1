import { trigger } from 'react-native-haptic-feedback';
import { deviceHaptics } from '../deviceHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('plays the success notification without overriding system settings', () => {
  deviceHaptics.playFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

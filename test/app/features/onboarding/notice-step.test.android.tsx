import { NoticeStep } from '@egx/app/features/onboarding/notice-step';
import { DeviceEventEmitter } from 'react-native';
import { renderInApp } from '../../support/render';

it("goes to the previous step on Android's Back", () => {
  const onBack = jest.fn();
  renderInApp(<NoticeStep onBack={onBack} onNext={jest.fn()} />);
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(onBack).toHaveBeenCalledTimes(1);
});

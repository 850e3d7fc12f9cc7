import {screen} from '@testing-library/react-native';

import {renderComponent} from '../../../../dev/testing/renderComponent';
import {ApiError} from '../../api';
import {ErrorView} from './ErrorView';

it.each([
  ['That took too long', new ApiError('timeout', '')],
  ['You’re offline', new ApiError('network_unavailable', '')],
  ['Too many tries', new ApiError('rate_limited', '')],
  ['Something went wrong', new TypeError('undefined is not a function')],
])('shows "%s" for its kind of error', (expectedTitle, error) => {
  renderComponent(<ErrorView error={error} onRetry={jest.fn()} />);

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

import React from 'react';
import { sizes } from '../theme';
import IconButton from './IconButton';

function HeaderButton(props) {
  return <IconButton tone="header" size={sizes.touchTarget} {...props} />;
}

export default HeaderButton;

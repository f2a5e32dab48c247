/*
 * Model identifiers and densities from DeviceKit (https://github.com/devicekit/DeviceKit,
 * commit fab82bd), cross-checked against DevicePpi (https://github.com/Clafou/DevicePpi,
 * commit 9dd1810). Copyright (c) 2015 Dennis Weissmann. MIT licence: see iosPixelDensities.LICENSE.txt.
 */

/**
 * Every model that runs iOS 15.1 or later, except iPhone19,4, which has two displays
 * and one value in the source. A model that is not listed needs a screen calibration.
 */
// prettier-ignore
export const IOS_PIXEL_DENSITIES = [
  {
    pixelsPerInch: 264,
    modelIds: [
      'iPad5,3', 'iPad5,4', 'iPad6,3', 'iPad6,4', 'iPad6,7',
      'iPad6,8', 'iPad6,11', 'iPad6,12', 'iPad7,1', 'iPad7,2',
      'iPad7,3', 'iPad7,4', 'iPad7,5', 'iPad7,6', 'iPad7,11',
      'iPad7,12', 'iPad8,1', 'iPad8,2', 'iPad8,3', 'iPad8,4',
      'iPad8,5', 'iPad8,6', 'iPad8,7', 'iPad8,8', 'iPad8,9',
      'iPad8,10', 'iPad8,11', 'iPad8,12', 'iPad11,3', 'iPad11,4',
      'iPad11,6', 'iPad11,7', 'iPad12,1', 'iPad12,2', 'iPad13,1',
      'iPad13,2', 'iPad13,4', 'iPad13,5', 'iPad13,6', 'iPad13,7',
      'iPad13,8', 'iPad13,9', 'iPad13,10', 'iPad13,11', 'iPad13,16',
      'iPad13,17', 'iPad13,18', 'iPad13,19', 'iPad14,3', 'iPad14,4',
      'iPad14,5', 'iPad14,6', 'iPad14,8', 'iPad14,9', 'iPad14,10',
      'iPad14,11', 'iPad15,3', 'iPad15,4', 'iPad15,5', 'iPad15,6',
      'iPad15,7', 'iPad15,8', 'iPad16,3', 'iPad16,4', 'iPad16,5',
      'iPad16,6', 'iPad16,8', 'iPad16,9', 'iPad16,10', 'iPad16,11',
      'iPad17,1', 'iPad17,2', 'iPad17,3', 'iPad17,4',
    ],
  },
  {
    pixelsPerInch: 326,
    modelIds: [
      'iPad5,1', 'iPad5,2', 'iPad11,1', 'iPad11,2', 'iPad14,1',
      'iPad14,2', 'iPad16,1', 'iPad16,2', 'iPhone8,1', 'iPhone8,4',
      'iPhone9,1', 'iPhone9,3', 'iPhone10,1', 'iPhone10,4', 'iPhone11,8',
      'iPhone12,1', 'iPhone12,8', 'iPhone14,6', 'iPod9,1',
    ],
  },
  {
    pixelsPerInch: 401,
    modelIds: [
      'iPhone8,2', 'iPhone9,2', 'iPhone9,4', 'iPhone10,2', 'iPhone10,5',
    ],
  },
  {
    pixelsPerInch: 458,
    modelIds: [
      'iPhone10,3', 'iPhone10,6', 'iPhone11,2', 'iPhone11,4', 'iPhone11,6',
      'iPhone12,3', 'iPhone12,5', 'iPhone13,4', 'iPhone14,3', 'iPhone14,8',
    ],
  },
  {
    pixelsPerInch: 460,
    modelIds: [
      'iPhone13,2', 'iPhone13,3', 'iPhone14,2', 'iPhone14,5', 'iPhone14,7',
      'iPhone15,2', 'iPhone15,3', 'iPhone15,4', 'iPhone15,5', 'iPhone16,1',
      'iPhone16,2', 'iPhone17,1', 'iPhone17,2', 'iPhone17,3', 'iPhone17,4',
      'iPhone17,5', 'iPhone18,1', 'iPhone18,2', 'iPhone18,3', 'iPhone18,4',
      'iPhone18,5', 'iPhone19,2', 'iPhone19,3', 'iPhone19,7',
    ],
  },
  {
    pixelsPerInch: 476,
    modelIds: [
      'iPhone13,1', 'iPhone14,4',
    ],
  },
];

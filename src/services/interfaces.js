/**
 * The interfaces of everything that an entry point hands to the app. The phone implementations are
 * in `device/`, the browser stand-ins in `dev/` and the test fakes in `test/fakes/`.
 *
 * @typedef {object} Services
 * @property {string} apiUrl The server's origin, without `/api/v1`.
 * @property {SecureStorage} secureStorage
 * @property {import('react').ComponentType<MapViewProps>} MapView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {LocationService} location
 * @property {PhotoPicker} photoPicker
 * @property {Push} push
 * @property {Billing} billing
 * @property {CrashReporter} crashReporter
 */

/**
 * Keys may contain only letters, digits, `.`, `-` and `_`. Keep each value under 2,048 bytes.
 *
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {{ latitude: number, longitude: number, radiusMiles: number }} MapArea
 *
 * @typedef {object} MapViewport
 * @property {{ north: number, south: number, east: number, west: number }} bounds In degrees.
 * @property {number} zoom Fractional Web Mercator zoom: the world is `256 * 2 ** zoom` points wide.
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} latitude
 * @property {number} longitude
 * @property {import('react').ReactNode} content Centred on the point, and not itself pressable.
 *   The native map redraws it only when `accessibilityLabel` or `isSelected` changes.
 * @property {string} accessibilityLabel
 * @property {boolean} [isSelected] Draws the marker above the others.
 * @property {() => void} onPress
 *
 * @typedef {MapArea & { id: string, strokeColor: string, fillColor: string, isDashed?: boolean }} MapCircle
 *
 * @typedef {object} MapViewProps
 * @property {MapArea} area The circle to fit in view. The map moves when one of its numbers changes.
 * @property {import('react').Ref<{ fitArea: (area: MapArea) => void }>} [ref] For one-off moves,
 *   such as zooming into a cluster or returning to `area`.
 * @property {{ top: number, bottom: number }} [insets] Points that overlays cover; fitting avoids them.
 * @property {MapMarker[]} [markers]
 * @property {MapCircle[]} [circles]
 * @property {(viewport: MapViewport) => void} [onRegionChange] Called when the map is ready, and
 *   after each move ends.
 * @property {() => void} [onPress] Called for a press outside every marker.
 * @property {boolean} [isInteractive] When false, the map ignores touches. Defaults to true.
 * @property {string} accessibilityLabel
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style] Must size the map.
 */

/**
 * A modal dialog, rendered beside the field that opens it. Dates are `YYYY-MM-DD` strings.
 *
 * @typedef {object} DatePickerProps
 * @property {boolean} visible
 * @property {string} title
 * @property {string | null} [value] Without one, the dialog opens on the allowed day nearest today.
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * @typedef {{ status: 'found', latitude: number, longitude: number }
 *   | { status: 'denied' } | { status: 'unavailable' }} LocationResult
 *
 * @typedef {object} LocationService
 * @property {() => Promise<LocationResult>} getCurrentPosition Asks for permission. Never rejects.
 */

/**
 * @typedef {object} PickedPhoto A resized JPEG.
 * @property {string} uri For display.
 * @property {unknown} file For `formData.append('photo', file)`.
 *
 * @typedef {{ status: 'picked', photos: PickedPhoto[], unreadableCount: number }
 *   | { status: 'cancelled' } | { status: 'denied' }} PhotoPickerResult
 *   `unreadableCount` is the number of chosen files that could not be decoded.
 *
 * @typedef {object} PhotoPicker
 * @property {(options: { source: 'library' | 'camera', limit: number }) => Promise<PhotoPickerResult>} pickPhotos
 *   Rejects when `source` is not available, such as the camera of a simulator.
 */

/**
 * @typedef {object} PushMessage Holds no names and no message text.
 * @property {string} title
 * @property {string} body
 * @property {string} url The route that the notification opens, such as `/conversations/abc`.
 *
 * @typedef {object} Push
 * @property {() => Promise<string | null>} register Asks for permission once a launch. Resolves to the
 *   device token, or to null when permission is refused or the device has no token.
 * @property {(message: PushMessage) => Promise<void>} showMessage Shows a local notification, which
 *   replaces an earlier one with the same `url`. Does nothing without permission.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Calls `listener`
 *   once for each notification that the member taps, including the one that launched the app.
 *   Returns the unsubscribe function.
 */

/**
 * @typedef {{ id: string, title: string, description: string, priceLabel: string }} Offer
 * @typedef {{ offerId: string, title: string }} Entitlement
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(offerId: string) => Promise<Entitlement[]>} purchase Resolves to the entitlements
 *   after the purchase. Rejects when it fails.
 * @property {() => Promise<Entitlement[]>} restore
 * @property {() => Promise<Entitlement[]>} entitlements
 */

/**
 * @typedef {object} CrashReporter
 * @property {(error: unknown) => void} captureException
 */

export {};

openapi: 3.0.3
info:
  title: Headroom API
  version: 1.0.0
  description: |
    Dates are inclusive `YYYY-MM-DD` calendar days, instants are milliseconds since the Unix epoch,
    and money is in US cents. Each security scheme is the same bearer token with a different
    requirement on its account, checked before the request is validated.

    Socket.IO listens on the same origin and takes `auth: { token }` on the handshake. A refused
    handshake has the `Error` body as its `data`.

    | Event | Direction | Payload | Acknowledgement |
    | --- | --- | --- | --- |
    | `message:send` | To the server | `MessageSendEvent` | `{ message }` or `Error` |
    | `read` | To the server | `ReadEvent` | `{ conversation }` or `Error` |
    | `message:new` | To both participants | `{ message, conversation }` | |
    | `message:removed` | To both participants | `{ message, conversation }`, after a moderator's removal | |
    | `status:change` | To both participants | `{ conversation }`, also when `readOnlyReason` changes | |
    | `identity:shared` | To both participants | `{ conversation }` | |
    | `read` | To both participants | `{ conversationId, userId, sequence, conversation }` | |
    | `alert:new` | To the alert's recipient | `{ alert }` | |
servers:
  - url: /api/v1

paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Check that the server and its database answer
      security: []
      responses:
        '200':
          description: Healthy
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/codes:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202': { description: The SMTP server accepted the mail }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions:
    post:
      operationId: createSession
      tags: [auth]
      summary: Exchange a code for tokens, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '201':
          description: Signed in
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Get a new access token; safe to repeat
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: Refreshed
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/current:
    delete:
      operationId: deleteSession
      tags: [auth]
      summary: Revoke this session and clear the push token
      security: [signedIn: []]
      responses:
        '204': { description: Signed out }
        default: { $ref: '#/components/responses/Error' }

  /profile:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Read the own profile; 404 before onboarding
      security: [signedIn: []]
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProfile
      tags: [profile]
      summary: Apply for membership
      security: [signedIn: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProfile' }
      responses:
        '201':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change the own profile
      security: [signedIn: []]
      description: >-
        A changed `realName` or `company` returns the account to `pending`. Any application field
        resubmits a rejected account. Dropping a role hides that role's listings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileChanges' }
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfile
      tags: [profile]
      summary: Delete the account
      security: [signedIn: []]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /unread-counts:
    get:
      operationId: getUnreadCounts
      tags: [profile]
      summary: Count unread messages and alerts
      security: [member: []]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
        default: { $ref: '#/components/responses/Error' }

  /zip-codes/{zip}:
    get:
      operationId: getZipCode
      tags: [geo]
      summary: Geocode a ZIP code; 400 `zip_not_found` when unknown
      security: [signedIn: []]
      parameters:
        - { name: zip, in: path, required: true, schema: { $ref: '#/components/schemas/Zip' } }
      responses:
        '200':
          description: The ZIP code
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ZipCode' }
        default: { $ref: '#/components/responses/Error' }
  /nearest-zip-code:
    get:
      operationId: getNearestZipCode
      tags: [geo]
      summary: Find the ZIP code nearest to a point; 400 `zip_not_found` beyond 100 miles
      security: [signedIn: []]
      parameters:
        - {
            name: lat,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: lng,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
      responses:
        '200':
          description: The ZIP code
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ZipCode' }
        default: { $ref: '#/components/responses/Error' }

  /facilities:
    get:
      operationId: listOwnFacilities
      tags: [facilities]
      summary: List the own facilities, newest first
      security: [member: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FacilityPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFacility
      tags: [facilities]
      summary: List a facility
      security: [owner: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewFacility' }
      responses:
        '201':
          description: The facility
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Facility' }
        default: { $ref: '#/components/responses/Error' }
  /facilities/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getFacility
      tags: [facilities]
      summary: Read a facility
      security: [member: []]
      parameters:
        [
          { $ref: '#/components/parameters/CenterZip' },
          { $ref: '#/components/parameters/StartDate' },
          { $ref: '#/components/parameters/EndDate' },
        ]
      responses:
        '200':
          description: The facility
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Facility' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateFacility
      tags: [facilities]
      summary: Change an own facility
      security: [verified: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FacilityChanges' }
      responses:
        '200':
          description: The facility
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Facility' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFacility
      tags: [facilities]
      summary: Delete an own facility, cancelling its active deals
      security: [verified: []]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /facilities/{id}/confirmation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: confirmFacility
      tags: [facilities]
      summary: Confirm that an own facility is still as listed
      security: [verified: []]
      responses:
        '200':
          description: The facility
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Facility' }
        default: { $ref: '#/components/responses/Error' }
  /listing-summary:
    get:
      operationId: getListingSummary
      tags: [facilities]
      summary: Total the own listings
      security: [member: []]
      responses:
        '200':
          description: The totals
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingSummary' }
        default: { $ref: '#/components/responses/Error' }

  /wanted-posts:
    get:
      operationId: listOwnWantedPosts
      tags: [wanted-posts]
      summary: List the own Wanted posts, newest first
      security: [member: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedPostPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createWantedPost
      tags: [wanted-posts]
      summary: Post a Wanted listing
      security: [producer: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewWantedPost' }
      responses:
        '201':
          description: The post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedPost' }
        default: { $ref: '#/components/responses/Error' }
  /wanted-posts/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getWantedPost
      tags: [wanted-posts]
      summary: Read a Wanted post
      security: [member: []]
      parameters: [{ $ref: '#/components/parameters/CenterZip' }]
      responses:
        '200':
          description: The post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedPost' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateWantedPost
      tags: [wanted-posts]
      summary: Change an own Wanted post
      security: [verified: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WantedPostChanges' }
      responses:
        '200':
          description: The post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedPost' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWantedPost
      tags: [wanted-posts]
      summary: Delete an own Wanted post, cancelling its active deals
      security: [verified: []]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /wanted-posts/{id}/confirmation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: confirmWantedPost
      tags: [wanted-posts]
      summary: Confirm that an own Wanted post still stands
      security: [verified: []]
      responses:
        '200':
          description: The post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedPost' }
        default: { $ref: '#/components/responses/Error' }

  /matches:
    get:
      operationId: findMatches
      tags: [matching]
      summary: Find exact, combined and near matches for a pig flow
      security: [producer: []]
      description: With a `cursor`, only `exactMatches` is filled.
      parameters:
        - { $ref: '#/components/parameters/CenterZip' }
        - { $ref: '#/components/parameters/RadiusMiles' }
        - {
            name: headCount,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/HeadCount' },
          }
        - name: tolerancePercent
          in: query
          schema: { $ref: '#/components/schemas/TolerancePercent' }
        - { $ref: '#/components/parameters/StartDate' }
        - { $ref: '#/components/parameters/EndDate' }
        - { $ref: '#/components/parameters/Biosecurity' }
        - { $ref: '#/components/parameters/BarnTypes' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: The matches
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Matches' }
        default: { $ref: '#/components/responses/Error' }
  /nearby-facilities:
    get:
      operationId: listNearbyFacilities
      tags: [matching]
      summary: Browse available facilities, nearest first
      security: [verified: []]
      description: >-
        The four bounds, when given, replace the radius; they list what a map pin holds. The
        `market` scope needs the producer role; the `own` scope adds the author's private fields.
      parameters:
        - { $ref: '#/components/parameters/Scope' }
        - { $ref: '#/components/parameters/CenterZip' }
        - { $ref: '#/components/parameters/RadiusMiles' }
        - { $ref: '#/components/parameters/West' }
        - { $ref: '#/components/parameters/South' }
        - { $ref: '#/components/parameters/East' }
        - { $ref: '#/components/parameters/North' }
        - { $ref: '#/components/parameters/StartDate' }
        - { $ref: '#/components/parameters/EndDate' }
        - { $ref: '#/components/parameters/Biosecurity' }
        - { $ref: '#/components/parameters/BarnTypes' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FacilityPage' }
        default: { $ref: '#/components/responses/Error' }
  /nearby-wanted-posts:
    get:
      operationId: listNearbyWantedPosts
      tags: [matching]
      summary: Browse open Wanted posts, nearest first
      security: [owner: []]
      description: The four bounds, when given, replace the radius; they list what a map pin holds.
      parameters:
        - { $ref: '#/components/parameters/CenterZip' }
        - { $ref: '#/components/parameters/RadiusMiles' }
        - { $ref: '#/components/parameters/West' }
        - { $ref: '#/components/parameters/South' }
        - { $ref: '#/components/parameters/East' }
        - { $ref: '#/components/parameters/North' }
        - { $ref: '#/components/parameters/BarnTypes' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicWantedPostPage' }
        default: { $ref: '#/components/responses/Error' }
  /facilities/{id}/wanted-fits:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listWantedFits
      tags: [matching]
      summary: List the Wanted posts that an own facility fits, exact fits first
      security: [owner: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page, with `fit` on each post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicWantedPostPage' }
        default: { $ref: '#/components/responses/Error' }
  /wanted-posts/{id}/facility-fits:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listFacilityFits
      tags: [matching]
      summary: List the own facilities that fit a Wanted post, exact fits first
      security: [owner: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page, with `fit` on each facility
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FacilityPage' }
        default: { $ref: '#/components/responses/Error' }
  /wanted-fit-counts:
    get:
      operationId: getWantedFitCounts
      tags: [matching]
      summary: Count the Wanted posts that each own available facility fits
      security: [owner: []]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedFitCounts' }
        default: { $ref: '#/components/responses/Error' }
  /map-pins:
    get:
      operationId: listMapPins
      tags: [matching]
      summary: Cluster the listings inside a map viewport
      security: [member: []]
      description: >-
        A pending account gets only `lat`, `lng` and `count`, and its filters are ignored. A
        verified account needs the producer role for the market's facilities and the owner role for
        its Wanted posts.
      parameters:
        - name: listingType
          in: query
          schema: { type: string, enum: [facility, wanted], default: facility }
        - { $ref: '#/components/parameters/Scope' }
        - {
            name: west,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
        - {
            name: south,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: east,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
        - {
            name: north,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - name: zoom
          in: query
          required: true
          description: Web Mercator zoom level, for 256-point tiles.
          schema: { type: integer, minimum: 0, maximum: 22 }
        - { $ref: '#/components/parameters/StartDate' }
        - { $ref: '#/components/parameters/EndDate' }
        - { $ref: '#/components/parameters/Biosecurity' }
        - { $ref: '#/components/parameters/BarnTypes' }
      responses:
        '200':
          description: The pins
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapPins' }
        default: { $ref: '#/components/responses/Error' }

  /saved-searches:
    get:
      operationId: listSavedSearches
      tags: [alerts]
      summary: List the own saved searches, newest first
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearchPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSavedSearch
      tags: [alerts]
      summary: Save a search; the same criteria return the same record
      security: [producer: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSavedSearch' }
      responses:
        '201':
          description: The saved search
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearch' }
        default: { $ref: '#/components/responses/Error' }
  /saved-searches/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteSavedSearch
      tags: [alerts]
      summary: Delete an own saved search and its alerts
      security: [verified: []]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: List alerts whose listing is still on the market, newest first
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/read:
    post:
      operationId: markAlertsRead
      tags: [alerts]
      summary: Mark the alerts created up to an instant as read
      security: [verified: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertsReadRequest' }
      responses:
        '204': { description: Marked }
        default: { $ref: '#/components/responses/Error' }

  /conversations:
    get:
      operationId: listConversations
      tags: [conversations]
      summary: List the own threads, latest message first
      security: [member: []]
      parameters:
        - name: wantedPostId
          in: query
          description: Keeps the threads on this own Wanted post and those linked to it.
          schema: { $ref: '#/components/schemas/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: startConversation
      tags: [conversations]
      summary: Start a thread, or return the caller's active one on the listing
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewConversation' }
      responses:
        '200':
          description: The active thread
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        '201':
          description: A new thread
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getConversation
      tags: [conversations]
      summary: Read a thread
      security: [member: []]
      responses:
        '200':
          description: The thread
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/messages:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listMessages
      tags: [conversations]
      summary: List a thread's messages, newest first
      security: [member: []]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/identity:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: shareIdentity
      tags: [conversations]
      summary: Share the own name, company and phone in this thread
      security: [verified: []]
      responses:
        '200':
          description: The thread
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/deal-status:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: setDealStatus
      tags: [conversations]
      summary: Move the deal on
      security: [verified: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealStatusChange' }
      responses:
        '200':
          description: The thread
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      operationId: listBlockedMembers
      tags: [blocks]
      summary: List the members that the caller blocked
      security: [member: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: blockMember
      tags: [blocks]
      summary: Block the member with this user id, ending contact both ways
      security: [verified: []]
      responses:
        '204': { description: Blocked }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockMember
      tags: [blocks]
      summary: Unblock the member with this user id
      security: [verified: []]
      responses:
        '204': { description: Unblocked }
        default: { $ref: '#/components/responses/Error' }

  /photos:
    post:
      operationId: uploadPhoto
      tags: [photos]
      summary: Upload a JPEG, PNG or WebP image
      security: [verified: []]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                photo:
                  # The route enforces this field: the validator runs before the upload is read.
                  description: Required. At most 15 MB and 50 megapixels.
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored photo
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{fileName}:
    get:
      operationId: getPhoto
      tags: [photos]
      summary: Download a photo or its thumbnail
      security: [verified: []]
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string, pattern: '^[\w-]{1,80}\.jpg$' }
      responses:
        '200':
          description: The image
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /classifieds:
    get:
      operationId: listClassifieds
      tags: [classifieds]
      summary: List classifieds, newest first
      security: [member: []]
      description: The `market` scope needs a verified account. Without `radiusMiles` it is nationwide.
      parameters:
        - { $ref: '#/components/parameters/Scope' }
        - { $ref: '#/components/parameters/CenterZip' }
        - { name: radiusMiles, in: query, schema: { $ref: '#/components/schemas/RadiusMiles' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ClassifiedCategory' } }
        - { name: text, in: query, schema: { $ref: '#/components/schemas/ClassifiedSearchText' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassifiedPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClassified
      tags: [classifieds]
      summary: Post a classified
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewClassified' }
      responses:
        '201':
          description: The classified
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Classified' }
        default: { $ref: '#/components/responses/Error' }
  /classifieds/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getClassified
      tags: [classifieds]
      summary: Read a classified
      security: [member: []]
      parameters: [{ $ref: '#/components/parameters/CenterZip' }]
      responses:
        '200':
          description: The classified
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Classified' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateClassified
      tags: [classifieds]
      summary: Change an own classified
      security: [verified: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassifiedChanges' }
      responses:
        '200':
          description: The classified
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Classified' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteClassified
      tags: [classifieds]
      summary: Delete an own classified
      security: [verified: []]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }

  /price-reports:
    post:
      operationId: createPriceReport
      tags: [prices]
      summary: Report a price; 409 `price_report_too_soon` within 7 days of the last
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPriceReport' }
      responses:
        '201':
          description: Recorded
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceReportReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /price-summaries:
    get:
      operationId: getPriceSummary
      tags: [prices]
      summary: Summarize a state's reports in one category
      security: [member: []]
      parameters:
        - { name: state, in: query, required: true, schema: { $ref: '#/components/schemas/State' } }
        - {
            name: category,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PriceCategory' },
          }
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceSummary' }
        default: { $ref: '#/components/responses/Error' }

  /flags:
    post:
      operationId: createFlag
      tags: [moderation]
      summary: Flag a listing, classified or message; a repeat changes nothing
      security: [verified: []]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewFlag' }
      responses:
        '201':
          description: The flag
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Flag' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/users:
    get:
      operationId: listReviewUsers
      tags: [moderation]
      summary: List applicants or suspended members, longest waiting first
      security: [moderator: []]
      parameters:
        - name: queue
          in: query
          schema: { type: string, enum: [pending, suspended], default: pending }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewUserPage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/users/{id}/verification:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: setVerification
      tags: [moderation]
      summary: Approve or reject an account
      security: [moderator: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationChange' }
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewUser' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/users/{id}/suspension:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: suspendUser
      tags: [moderation]
      summary: Suspend a member, cancelling their active deals
      security: [moderator: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Suspension' }
      responses:
        '204': { description: Suspended }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: liftSuspension
      tags: [moderation]
      summary: Return a suspended member to their earlier standing
      security: [moderator: []]
      responses:
        '204': { description: Lifted }
        default: { $ref: '#/components/responses/Error' }
  /moderation/flags:
    get:
      operationId: listFlaggedContent
      tags: [moderation]
      summary: List content with open flags, longest waiting first
      security: [moderator: []]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlaggedContentPage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/flags/{id}/resolution:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: resolveFlag
      tags: [moderation]
      summary: Remove the flagged content or dismiss it, closing all its flags
      security: [moderator: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlagResolution' }
      responses:
        '204': { description: Resolved }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    signedIn: { type: http, scheme: bearer, description: Any session. }
    member:
      { type: http, scheme: bearer, description: A pending or verified account with a profile. }
    verified: { type: http, scheme: bearer, description: A verified account. }
    producer:
      { type: http, scheme: bearer, description: A verified account with the producer role. }
    owner: { type: http, scheme: bearer, description: A verified account with the owner role. }
    moderator:
      { type: http, scheme: bearer, description: A verified account with the moderator flag. }

  responses:
    Error:
      description: The request was refused or failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 200 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        A repeat with the same key within 7 days makes no second record. For a listing, the
        repeat's fields are applied to the first record.
      schema: { type: string, minLength: 1, maxLength: 200 }
    Scope:
      name: scope
      in: query
      description: "`own` keeps only the caller's listings, whatever their status."
      schema: { type: string, enum: [market, own], default: market }
    CenterZip:
      name: zip
      in: query
      description: The center that distances are measured from. Defaults to the home ZIP.
      schema: { $ref: '#/components/schemas/Zip' }
    RadiusMiles:
      name: radiusMiles
      in: query
      schema: { $ref: '#/components/schemas/SearchRadiusMiles' }
    StartDate: { name: startDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
    EndDate: { name: endDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
    Biosecurity:
      { name: biosecurity, in: query, schema: { $ref: '#/components/schemas/Biosecurity' } }
    BarnTypes: { name: barnTypes, in: query, schema: { $ref: '#/components/schemas/BarnTypes' } }
    West: { name: west, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    South: { name: south, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
    East: { name: east, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    North: { name: north, in: query, schema: { $ref: '#/components/schemas/Latitude' } }

  schemas:
    # Values
    Id: { type: string, minLength: 1, maxLength: 64 }
    NextCursor: { type: string, nullable: true }
    Date: { type: string, format: date, pattern: '^2\d{3}-' }
    OptionalDate: { type: string, format: date, pattern: '^2\d{3}-', nullable: true }
    Instant: { type: integer, minimum: 0, maximum: 9007199254740991 }
    Sequence: { type: integer, minimum: 0, maximum: 9007199254740991 }
    Zip: { type: string, pattern: '^\d{5}$' }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    HeadCount: { type: integer, minimum: 1, maximum: 100000 }
    WeightLb: { type: integer, minimum: 5, maximum: 400 }
    RadiusMiles: { type: integer, minimum: 5, maximum: 300 }
    SearchRadiusMiles: { type: integer, minimum: 5, maximum: 300, default: 50 }
    TolerancePercent: { type: integer, minimum: 0, maximum: 30, default: 10 }
    DistanceMiles:
      description: From the public point, rounded to 5 miles.
      type: integer
      multipleOf: 5
    Notes: { type: string, nullable: true, maxLength: 1000 }
    Reason: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
    Email:
      description: Surrounding white space and letter case are ignored.
      type: string
      maxLength: 254
      pattern: '^\s*[\w.!#$%&''*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$'
    Role: { type: string, enum: [producer, owner] }
    Roles:
      { type: array, minItems: 1, uniqueItems: true, items: { $ref: '#/components/schemas/Role' } }
    Verification: { type: string, enum: [pending, verified, rejected] }
    BarnType: { type: string, enum: [finisher, wean-to-finish, nursery, sow] }
    BarnTypes: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/BarnType' } }
    Ventilation: { type: string, nullable: true, enum: [tunnel, natural, mechanical, null] }
    Feeding: { type: string, nullable: true, enum: [dry, wet-dry, liquid, null] }
    BiosecurityTag:
      type: string
      enum:
        [
          shower-in,
          danish-entry,
          all-in-all-out,
          filtered-air,
          truck-wash,
          visitor-downtime,
          pqa-plus,
          secure-pork-supply,
        ]
    Biosecurity:
      { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/BiosecurityTag' } }
    RateInclusion: { type: string, enum: [chores, utilities, manure-handling] }
    RateIncludes:
      { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/RateInclusion' } }
    FacilityStatus: { type: string, enum: [available, reserved, under_contract] }
    WantedPostStatus: { type: string, enum: [open, reserved, under_contract, closed] }
    DealStatus: { type: string, enum: [open, reserved, under_contract, closed, cancelled] }
    Fit: { type: string, enum: [exact, partial] }
    ListingType: { type: string, enum: [facility, wanted, classified] }
    FlagTargetType: { type: string, enum: [facility, wanted, classified, message] }
    ClassifiedCategory: { type: string, enum: [equipment, feed, services] }
    ClassifiedSearchText: { type: string, maxLength: 80 }
    PriceCategory:
      type: string
      enum:
        [finishing_space, nursery_space, wean_to_finish_space, weaned_pig, feeder_pig, market_hog]
      x-accepted-units:
        finishing_space: [per_head_month, per_head_year]
        nursery_space: [per_head_month, per_head_year]
        wean_to_finish_space: [per_head_month, per_head_year]
        weaned_pig: [per_head]
        feeder_pig: [per_head]
        market_hog: [per_cwt]
    PriceUnit: { type: string, enum: [per_head, per_head_month, per_head_year, per_cwt] }
    State:
      type: string
      enum:
        [
          AL,
          AK,
          AZ,
          AR,
          CA,
          CO,
          CT,
          DE,
          DC,
          FL,
          GA,
          HI,
          ID,
          IL,
          IN,
          IA,
          KS,
          KY,
          LA,
          ME,
          MD,
          MA,
          MI,
          MN,
          MS,
          MO,
          MT,
          NE,
          NV,
          NH,
          NJ,
          NM,
          NY,
          NC,
          ND,
          OH,
          OK,
          OR,
          PA,
          RI,
          SC,
          SD,
          TN,
          TX,
          UT,
          VT,
          VA,
          WA,
          WV,
          WI,
          WY,
        ]

    # Errors
    ErrorCode:
      type: string
      enum:
        - validation_failed # 400
        - zip_not_found # 400
        - unauthenticated # 401
        - invalid_code # 401: the sign-in code is wrong, used or expired
        - verification_required # 403
        - forbidden # 403
        - not_found # 404
        - method_not_allowed # 405
        - pseudonym_taken # 409
        - profile_exists # 409
        - account_suspended # 409
        - application_changed # 409: the applicant edited the profile after it was read
        - limit_reached # 409: too many listings or saved searches
        - listing_removed # 409: a moderator removed it
        - listing_unavailable # 409: sold or closed
        - listing_under_contract # 409: another thread holds the facility's contract
        - own_listing # 409: the target is the caller or belongs to the caller
        - member_blocked # 409
        - conversation_read_only # 409
        - stale_deal_status # 409
        - invalid_transition # 409
        - price_report_too_soon # 409
        - payload_too_large # 413
        - unsupported_media_type # 415
        - rate_limited # 429
        - internal_error # 500
        - mail_unavailable # 503
        - storage_unavailable # 503
    ValidationReason:
      description: Which rule a `validation_failed` request broke, beyond its schema.
      type: string
      enum:
        - date_in_past
        - date_in_future
        - date_too_old
        - date_order
        - weight_order
        - contains_identity
        - already_public
        - consent_required
        - unit_mismatch
        - photo_not_found
        - not_an_image
        - too_many_pixels
    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
            message: { type: string }
            field: { type: string }
            reason: { $ref: '#/components/schemas/ValidationReason' }
            retryAt: { $ref: '#/components/schemas/Instant' }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    # Accounts
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SessionRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 20, pattern: '^\s*(\d\s*){6}$' }
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    Tokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, userId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
    NotificationSettings:
      type: object
      additionalProperties: false
      properties:
        messagePush: { type: boolean, description: Notify of new messages. }
        dealPush: { type: boolean, description: Notify of deal and identity changes. }
        alertPush: { type: boolean, description: Notify of alerts. }
        unreadEmail: { type: boolean, description: Email when a thread stays unread for 5 minutes. }
        alertEmail: { type: boolean, description: Email unread alerts at most once a day. }
        facilityAlerts:
          { type: boolean, description: Alert when a barn fits a saved search or Wanted post. }
        wantedPostAlerts: { type: boolean, description: Alert when a Wanted post fits an own barn. }
    ProfileChanges:
      type: object
      additionalProperties: false
      properties:
        pseudonym: { type: string, minLength: 2, maxLength: 40, pattern: '\S' }
        realName: { type: string, minLength: 1, maxLength: 100, pattern: '\S' }
        company: { type: string, minLength: 1, maxLength: 100, pattern: '\S' }
        phone:
          description: A US number of ten digits, with any usual punctuation.
          type: string
          nullable: true
          maxLength: 30
          pattern: '^[ (]*(\+?1[ ().-]*)?(\d[ ().-]*){10}$'
        homeZip: { $ref: '#/components/schemas/Zip' }
        roles: { $ref: '#/components/schemas/Roles' }
        pushToken: { type: string, nullable: true, maxLength: 4096 }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
    NewProfile:
      allOf:
        - { $ref: '#/components/schemas/ProfileChanges' }
        - { type: object, required: [pseudonym, realName, company, homeZip, roles] }
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          pseudonym,
          realName,
          company,
          phone,
          homeZip,
          home,
          roles,
          verification,
          rejectionReason,
          isSuspended,
          isModerator,
          pushToken,
          notificationSettings,
          closedDealCount,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        pseudonym: { type: string }
        realName: { type: string }
        company: { type: string }
        phone: { type: string, nullable: true }
        homeZip: { $ref: '#/components/schemas/Zip' }
        home: { $ref: '#/components/schemas/ZipCode' }
        roles: { $ref: '#/components/schemas/Roles' }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectionReason: { type: string, nullable: true }
        isSuspended: { type: boolean }
        isModerator: { type: boolean }
        pushToken: { type: string, nullable: true }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
        closedDealCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Instant' }
    Member:
      description: What other members see of an account. A deleted one reads "Former member".
      type: object
      additionalProperties: false
      required: [id, pseudonym, memberSince, closedDealCount, isDeleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pseudonym: { type: string }
        memberSince: { type: string, nullable: true, pattern: '^\d{4}-\d{2}$' }
        closedDealCount: { type: integer }
        isDeleted: { type: boolean }
    MemberPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    UnreadCounts:
      type: object
      additionalProperties: false
      required: [messageCount, alertCount]
      properties:
        messageCount: { type: integer }
        alertCount: { type: integer }
    ZipCode:
      type: object
      additionalProperties: false
      required: [zip, town, state, areaName, lat, lng]
      properties:
        zip: { $ref: '#/components/schemas/Zip' }
        town: { type: string }
        state: { type: string }
        areaName: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    # Facilities
    FacilityChanges:
      type: object
      additionalProperties: false
      properties:
        label: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
        zip: { $ref: '#/components/schemas/Zip' }
        streetPrivate: { type: string, nullable: true, maxLength: 200 }
        capacityHead: { $ref: '#/components/schemas/HeadCount' }
        barnType: { $ref: '#/components/schemas/BarnType' }
        ventilation: { $ref: '#/components/schemas/Ventilation' }
        feeding: { $ref: '#/components/schemas/Feeding' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        availableFrom: { $ref: '#/components/schemas/Date' }
        availableUntil: { $ref: '#/components/schemas/OptionalDate' }
        notes: { $ref: '#/components/schemas/Notes' }
        askingRateCents:
          description: Per space per year.
          type: integer
          nullable: true
          minimum: 1
          maximum: 100000
        rateIncludes: { $ref: '#/components/schemas/RateIncludes' }
        hidden: { type: boolean }
        status: { $ref: '#/components/schemas/FacilityStatus' }
    NewFacility:
      allOf:
        - { $ref: '#/components/schemas/FacilityChanges' }
        - { type: object, required: [label, zip, capacityHead, availableFrom, barnType] }
    Facility:
      type: object
      additionalProperties: false
      required:
        [
          id,
          ownerId,
          owner,
          isOwn,
          latPublic,
          lngPublic,
          areaName,
          state,
          capacityHead,
          barnType,
          ventilation,
          feeding,
          biosecurity,
          availableFrom,
          availableUntil,
          status,
          hidden,
          notes,
          askingRateCents,
          rateIncludes,
          confirmedAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        owner: { $ref: '#/components/schemas/Member' }
        isOwn: { type: boolean }
        latPublic: { $ref: '#/components/schemas/Latitude' }
        lngPublic: { $ref: '#/components/schemas/Longitude' }
        areaName: { type: string }
        state: { type: string, description: The state of the public point. }
        capacityHead: { $ref: '#/components/schemas/HeadCount' }
        barnType: { $ref: '#/components/schemas/BarnType' }
        ventilation: { $ref: '#/components/schemas/Ventilation' }
        feeding: { $ref: '#/components/schemas/Feeding' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        availableFrom: { $ref: '#/components/schemas/Date' }
        availableUntil: { $ref: '#/components/schemas/OptionalDate' }
        status: { $ref: '#/components/schemas/FacilityStatus' }
        hidden: { type: boolean }
        notes: { $ref: '#/components/schemas/Notes' }
        askingRateCents: { type: integer, nullable: true }
        rateIncludes: { $ref: '#/components/schemas/RateIncludes' }
        confirmedAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        # Present in searches and on the detail route.
        distanceMiles: { $ref: '#/components/schemas/DistanceMiles' }
        fit: { $ref: '#/components/schemas/Fit' }
        headDifference:
          description: Capacity minus the searched head count, on exact and near matches.
          type: integer
        estimatedCostCents:
          description: Rate × capacity × days ÷ 365; null without a rate or both dates.
          type: integer
          nullable: true
        stateMedianRateCents:
          description: Per space per year for this barn type; null without a rate or enough reports.
          type: integer
          nullable: true
        # Present only for the author.
        label: { type: string }
        zip: { $ref: '#/components/schemas/Zip' }
        streetPrivate: { type: string, nullable: true }
        latExact: { $ref: '#/components/schemas/Latitude' }
        lngExact: { $ref: '#/components/schemas/Longitude' }
        manualStatus: { $ref: '#/components/schemas/FacilityStatus' }
        isRemoved: { type: boolean }
        needsConfirmation:
          { type: boolean, description: On the market and unconfirmed for 30 days. }
        needsNextOpenDate:
          { type: boolean, description: A contract closed since `availableFrom` was set. }
    WithoutPrivateFields:
      not:
        anyOf:
          - required: [label]
          - required: [zip]
          - required: [streetPrivate]
          - required: [latExact]
          - required: [lngExact]
    PublicFacility:
      allOf:
        [
          { $ref: '#/components/schemas/Facility' },
          { $ref: '#/components/schemas/WithoutPrivateFields' },
        ]
    FacilityPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Facility' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PublicFacilityPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicFacility' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ListingSummary:
      type: object
      additionalProperties: false
      required:
        [facilityCount, wantedPostCount, openSpaceCount, contractedSpaceCount, wantedHeadCount]
      properties:
        facilityCount: { type: integer }
        wantedPostCount: { type: integer }
        openSpaceCount:
          { type: integer, description: Capacity of the shown and available facilities. }
        contractedSpaceCount:
          { type: integer, description: Capacity of the facilities under contract. }
        wantedHeadCount:
          { type: integer, description: Head count of the shown and open Wanted posts. }

    # Wanted posts
    WantedPostChanges:
      type: object
      additionalProperties: false
      properties:
        headCount: { $ref: '#/components/schemas/HeadCount' }
        entryWeightLb: { $ref: '#/components/schemas/WeightLb' }
        targetWeightLb: { $ref: '#/components/schemas/WeightLb' }
        startDate: { $ref: '#/components/schemas/Date' }
        durationWeeks: { type: integer, minimum: 1, maximum: 104 }
        zip: { $ref: '#/components/schemas/Zip' }
        radiusMiles: { $ref: '#/components/schemas/RadiusMiles' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        barnTypes: { $ref: '#/components/schemas/BarnTypes' }
        notes: { $ref: '#/components/schemas/Notes' }
        hidden: { type: boolean }
        status: { $ref: '#/components/schemas/WantedPostStatus' }
    NewWantedPost:
      allOf:
        - { $ref: '#/components/schemas/WantedPostChanges' }
        - type: object
          required:
            [headCount, entryWeightLb, targetWeightLb, startDate, durationWeeks, zip, radiusMiles]
    WantedPost:
      type: object
      additionalProperties: false
      required:
        [
          id,
          producerId,
          producer,
          isOwn,
          headCount,
          entryWeightLb,
          targetWeightLb,
          startDate,
          durationWeeks,
          endDate,
          latPublic,
          lngPublic,
          areaName,
          radiusMiles,
          biosecurity,
          barnTypes,
          notes,
          status,
          hidden,
          confirmedAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        producerId: { $ref: '#/components/schemas/Id' }
        producer: { $ref: '#/components/schemas/Member' }
        isOwn: { type: boolean }
        headCount: { $ref: '#/components/schemas/HeadCount' }
        entryWeightLb: { $ref: '#/components/schemas/WeightLb' }
        targetWeightLb: { $ref: '#/components/schemas/WeightLb' }
        startDate: { $ref: '#/components/schemas/Date' }
        durationWeeks: { type: integer }
        endDate: { type: string, format: date }
        latPublic: { $ref: '#/components/schemas/Latitude' }
        lngPublic: { $ref: '#/components/schemas/Longitude' }
        areaName: { type: string }
        radiusMiles: { $ref: '#/components/schemas/RadiusMiles' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        barnTypes: { $ref: '#/components/schemas/BarnTypes' }
        notes: { $ref: '#/components/schemas/Notes' }
        status: { $ref: '#/components/schemas/WantedPostStatus' }
        hidden: { type: boolean }
        confirmedAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        # Present in searches and on the detail route.
        distanceMiles: { $ref: '#/components/schemas/DistanceMiles' }
        fit: { $ref: '#/components/schemas/Fit' }
        # Present only for the author.
        zip: { $ref: '#/components/schemas/Zip' }
        latExact: { $ref: '#/components/schemas/Latitude' }
        lngExact: { $ref: '#/components/schemas/Longitude' }
        manualStatus: { $ref: '#/components/schemas/WantedPostStatus' }
        isRemoved: { type: boolean }
        needsConfirmation:
          { type: boolean, description: On the market and unconfirmed for 30 days. }
        contractedHeadCount:
          description: Capacity of the barns whose deals for this post are under contract or closed.
          type: integer
    PublicWantedPost:
      allOf:
        [
          { $ref: '#/components/schemas/WantedPost' },
          { $ref: '#/components/schemas/WithoutPrivateFields' },
        ]
    WantedPostPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WantedPost' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PublicWantedPostPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicWantedPost' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Matching
    Matches:
      type: object
      additionalProperties: false
      required:
        [
          center,
          minCapacityHead,
          maxCapacityHead,
          exactMatchCount,
          exactMatches,
          combinedMatches,
          nearMatches,
          suggestions,
        ]
      properties:
        center: { $ref: '#/components/schemas/ZipCode' }
        minCapacityHead: { type: integer }
        maxCapacityHead: { type: integer }
        exactMatchCount: { type: integer }
        exactMatches: { $ref: '#/components/schemas/PublicFacilityPage' }
        combinedMatches:
          { type: array, maxItems: 10, items: { $ref: '#/components/schemas/CombinedMatch' } }
        nearMatches:
          { type: array, maxItems: 10, items: { $ref: '#/components/schemas/NearMatch' } }
        suggestions:
          description: Changes that would find barns; filled when nothing matches.
          type: array
          items: { $ref: '#/components/schemas/Suggestion' }
    CombinedMatch:
      type: object
      additionalProperties: false
      required:
        [
          facilities,
          totalCapacityHead,
          headDifference,
          spreadMiles,
          distanceMiles,
          availableFrom,
          availableUntil,
          hasMixedBarnTypes,
          estimatedCostCents,
        ]
      properties:
        facilities:
          {
            type: array,
            minItems: 2,
            maxItems: 4,
            items: { $ref: '#/components/schemas/PublicFacility' },
          }
        totalCapacityHead: { type: integer }
        headDifference: { type: integer, description: Total capacity minus the head count. }
        spreadMiles: { $ref: '#/components/schemas/DistanceMiles' }
        distanceMiles: { $ref: '#/components/schemas/DistanceMiles' } # To the farthest site.
        availableFrom: { $ref: '#/components/schemas/Date' }
        availableUntil: { $ref: '#/components/schemas/OptionalDate' }
        hasMixedBarnTypes: { type: boolean }
        estimatedCostCents: { type: integer, nullable: true }
    NearMatchReason:
      type: string
      enum: [opens_late, ends_early, capacity_over, capacity_under, outside_radius, missing_tag]
    NearMatch:
      type: object
      additionalProperties: false
      required: [facility, reason]
      properties:
        facility: { $ref: '#/components/schemas/PublicFacility' }
        reason: { $ref: '#/components/schemas/NearMatchReason' }
        dayCount: { type: integer, description: With `opens_late` and `ends_early`. }
        excessMiles: { $ref: '#/components/schemas/DistanceMiles' } # With `outside_radius`.
        tag: { $ref: '#/components/schemas/BiosecurityTag' } # With `missing_tag`.
    Suggestion:
      description: >-
        `radius` and `tolerance` carry the new value. The other changes clear that filter.
      type: object
      additionalProperties: false
      required: [change, matchCount]
      properties:
        change: { type: string, enum: [radius, tolerance, dates, biosecurity, barn_types] }
        radiusMiles: { $ref: '#/components/schemas/RadiusMiles' }
        tolerancePercent: { type: integer }
        matchCount: { type: integer, description: The exact matches after the change. }
    WantedFitCounts:
      type: object
      additionalProperties: false
      required: [wantedPostCount, countsByFacilityId]
      properties:
        wantedPostCount: { type: integer, description: Distinct posts that any own facility fits. }
        countsByFacilityId: { type: object, additionalProperties: { type: integer } }
    Bounds:
      type: object
      additionalProperties: false
      required: [west, south, east, north]
      properties:
        west: { $ref: '#/components/schemas/Longitude' }
        south: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
    MapPin:
      description: One listing has `listingId`, `headCount` and `isOwn`; a cluster has `bounds`.
      type: object
      additionalProperties: false
      required: [lat, lng, count]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        count: { type: integer, minimum: 1 }
        listingId: { $ref: '#/components/schemas/Id' }
        headCount: { $ref: '#/components/schemas/HeadCount' }
        isOwn: { type: boolean }
        bounds: { $ref: '#/components/schemas/Bounds' }
    MapPins:
      type: object
      additionalProperties: false
      required: [pins]
      properties:
        pins: { type: array, items: { $ref: '#/components/schemas/MapPin' } }

    # Saved searches and alerts
    NewSavedSearch:
      type: object
      additionalProperties: false
      required: [zip, radiusMiles, headCount, tolerancePercent]
      properties:
        zip: { $ref: '#/components/schemas/Zip' }
        radiusMiles: { $ref: '#/components/schemas/RadiusMiles' }
        headCount: { $ref: '#/components/schemas/HeadCount' }
        tolerancePercent: { $ref: '#/components/schemas/TolerancePercent' }
        startDate: { $ref: '#/components/schemas/OptionalDate' }
        endDate: { $ref: '#/components/schemas/OptionalDate' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        barnTypes: { $ref: '#/components/schemas/BarnTypes' }
    SavedSearch:
      type: object
      additionalProperties: false
      required:
        [
          id,
          zip,
          center,
          radiusMiles,
          headCount,
          tolerancePercent,
          startDate,
          endDate,
          biosecurity,
          barnTypes,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        zip: { $ref: '#/components/schemas/Zip' }
        center: { $ref: '#/components/schemas/ZipCode' }
        radiusMiles: { $ref: '#/components/schemas/RadiusMiles' }
        headCount: { $ref: '#/components/schemas/HeadCount' }
        tolerancePercent: { type: integer }
        startDate: { $ref: '#/components/schemas/OptionalDate' }
        endDate: { $ref: '#/components/schemas/OptionalDate' }
        biosecurity: { $ref: '#/components/schemas/Biosecurity' }
        barnTypes: { $ref: '#/components/schemas/BarnTypes' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    SavedSearchPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedSearch' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Alert:
      description: >-
        `listingType` says whether `facility` or `wantedPost` holds the listing that fits. One of
        `savedSearch`, `ownWantedPost` and `ownFacility` holds what it fits.
      type: object
      additionalProperties: false
      required: [id, listingType, isRead, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingType: { type: string, enum: [facility, wanted] }
        facility: { $ref: '#/components/schemas/PublicFacility' }
        wantedPost: { $ref: '#/components/schemas/PublicWantedPost' }
        savedSearch: { $ref: '#/components/schemas/SavedSearch' }
        ownWantedPost: { $ref: '#/components/schemas/WantedPost' }
        ownFacility: { $ref: '#/components/schemas/Facility' }
        isRead: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    AlertPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AlertsReadRequest:
      type: object
      additionalProperties: false
      required: [createdUntil]
      properties:
        createdUntil: { $ref: '#/components/schemas/Instant' }

    # Conversations
    NewConversation:
      type: object
      additionalProperties: false
      required: [listingType, listingId]
      properties:
        listingType: { $ref: '#/components/schemas/ListingType' }
        listingId: { $ref: '#/components/schemas/Id' }
        shareIdentity: { type: boolean, description: Must be true for a facility or a Wanted post. }
        wantedPostId: { $ref: '#/components/schemas/Id' } # The initiator's own post, linked to a facility thread.
        facilityId: { $ref: '#/components/schemas/Id' } # The initiator's own facility, attached to a Wanted thread.
    Identity:
      type: object
      nullable: true
      additionalProperties: false
      required: [realName, company, phone]
      properties:
        realName: { type: string }
        company: { type: string }
        phone: { type: string, nullable: true }
    ConversationListing:
      description: The listing's public summary, which outlives the listing.
      type: object
      additionalProperties: false
      required: [areaName, isDeleted]
      properties:
        areaName: { type: string }
        isDeleted: { type: boolean }
        headCount: { $ref: '#/components/schemas/HeadCount' } # A facility's capacity or a Wanted post's head count.
        barnType: { $ref: '#/components/schemas/BarnType' }
        title: { type: string, description: A classified's title. }
    ReadOnlyReason:
      type: string
      nullable: true
      enum: [listing_deleted, listing_removed, account_deleted, blocked, null]
    Conversation:
      type: object
      additionalProperties: false
      required:
        [
          id,
          listingType,
          listingId,
          listing,
          participantIds,
          initiatorId,
          isAuthor,
          identityShared,
          otherMember,
          otherIdentity,
          dealStatus,
          hasReservation,
          allowedDealStatuses,
          readOnlyReason,
          lastMessage,
          lastMessageAt,
          unread,
          lastReadSequence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingType: { $ref: '#/components/schemas/ListingType' }
        listingId: { $ref: '#/components/schemas/Id' }
        listing: { $ref: '#/components/schemas/ConversationListing' }
        participantIds:
          { type: array, minItems: 2, maxItems: 2, items: { $ref: '#/components/schemas/Id' } }
        initiatorId: { $ref: '#/components/schemas/Id' }
        isAuthor: { type: boolean, description: The caller wrote the listing. }
        identityShared: { type: object, additionalProperties: { type: boolean } }
        otherMember: { $ref: '#/components/schemas/Member' }
        otherIdentity: { $ref: '#/components/schemas/Identity' } # Null until shared, and while that account is not verified.
        dealStatus: { $ref: '#/components/schemas/DealStatus' }
        hasReservation: { type: boolean }
        allowedDealStatuses:
          description: What the caller may set now. `reserved` on a reserved deal confirms it.
          type: array
          items: { $ref: '#/components/schemas/DealStatus' }
        readOnlyReason: { $ref: '#/components/schemas/ReadOnlyReason' }
        lastMessage:
          anyOf:
            - { $ref: '#/components/schemas/Message' }
            - { type: object, nullable: true, enum: [null] }
        lastMessageAt: { $ref: '#/components/schemas/Instant' }
        unread: { type: object, additionalProperties: { type: integer } }
        lastReadSequence:
          { type: object, additionalProperties: { $ref: '#/components/schemas/Sequence' } }
        wantedPostId: { $ref: '#/components/schemas/Id' } # The linked post; only its producer receives this.
        attachedFacility: { $ref: '#/components/schemas/PublicFacility' } # The barn that an owner offered for a Wanted post.
        ownFacility: { $ref: '#/components/schemas/Facility' } # The caller's own barn in this thread, listed or attached.
    ConversationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DealStatusChange:
      type: object
      additionalProperties: false
      required: [status, expectedStatus]
      properties:
        status: { $ref: '#/components/schemas/DealStatus' }
        expectedStatus: { $ref: '#/components/schemas/DealStatus' }
    Message:
      type: object
      additionalProperties: false
      required:
        [
          id,
          conversationId,
          sequence,
          clientId,
          senderId,
          senderPseudonym,
          kind,
          text,
          dealStatus,
          isRemoved,
          sentAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        sequence: { $ref: '#/components/schemas/Sequence' } # Counts from 1 in each thread, with no gaps.
        clientId: { type: string, nullable: true }
        senderId: { $ref: '#/components/schemas/Id' }
        senderPseudonym: { type: string }
        kind: { type: string, enum: [text, status, identity] }
        text: { type: string }
        dealStatus:
          description: The status that a `status` message set.
          type: string
          nullable: true
          enum: [reserved, under_contract, closed, cancelled, null]
        isRemoved: { type: boolean }
        sentAt: { $ref: '#/components/schemas/Instant' }
    MessagePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MessageSendEvent:
      type: object
      additionalProperties: false
      required: [conversationId, clientId, text]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        clientId: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 2000, pattern: '\S' }
    ReadEvent:
      description: Without `sequence`, the whole thread is read.
      type: object
      additionalProperties: false
      required: [conversationId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        sequence: { $ref: '#/components/schemas/Sequence' }

    # Classifieds
    Photo:
      type: object
      additionalProperties: false
      required: [url, thumbnailUrl]
      properties:
        url: { type: string, description: A path from the server's root. }
        thumbnailUrl: { type: string }
    ClassifiedChanges:
      type: object
      additionalProperties: false
      properties:
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        title: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
        body: { type: string, minLength: 1, maxLength: 1000, pattern: '\S' }
        zip: { $ref: '#/components/schemas/Zip' }
        priceCents: { type: integer, nullable: true, minimum: 0, maximum: 1000000000 }
        photoUrls:
          type: array
          maxItems: 6
          uniqueItems: true
          items: { type: string, maxLength: 200 }
        status: { type: string, enum: [active, sold] }
    NewClassified:
      allOf:
        - { $ref: '#/components/schemas/ClassifiedChanges' }
        - { type: object, required: [category, title, body, zip] }
    Classified:
      type: object
      additionalProperties: false
      required:
        [
          id,
          sellerId,
          seller,
          isOwn,
          category,
          title,
          body,
          priceCents,
          photoUrls,
          thumbnailUrls,
          latPublic,
          lngPublic,
          areaName,
          status,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sellerId: { $ref: '#/components/schemas/Id' }
        seller: { $ref: '#/components/schemas/Member' }
        isOwn: { type: boolean }
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        title: { type: string }
        body: { type: string }
        priceCents: { type: integer, nullable: true }
        photoUrls: { type: array, items: { type: string } }
        thumbnailUrls: { type: array, items: { type: string } }
        latPublic: { $ref: '#/components/schemas/Latitude' }
        lngPublic: { $ref: '#/components/schemas/Longitude' }
        areaName: { type: string }
        status: { type: string, enum: [active, sold, removed] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        distanceMiles: { $ref: '#/components/schemas/DistanceMiles' }
        # Present only for the author.
        zip: { $ref: '#/components/schemas/Zip' }
    ClassifiedPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Classified' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Prices
    NewPriceReport:
      type: object
      additionalProperties: false
      required: [state, category, amountCents, unit, observedOn]
      properties:
        state: { $ref: '#/components/schemas/State' }
        category: { $ref: '#/components/schemas/PriceCategory' }
        amountCents: { type: integer, minimum: 1, maximum: 1000000 }
        unit: { $ref: '#/components/schemas/PriceUnit' }
        observedOn: { $ref: '#/components/schemas/Date' }
    PriceReportReceipt:
      type: object
      additionalProperties: false
      required: [nextReportAt]
      properties:
        nextReportAt: { $ref: '#/components/schemas/Instant' }
    PriceTrendMonth:
      type: object
      additionalProperties: false
      required: [month, averageCents, medianCents, reportCount]
      properties:
        month: { type: string, pattern: '^\d{4}-\d{2}$' }
        averageCents: { type: integer, nullable: true }
        medianCents: { type: integer, nullable: true }
        reportCount: { type: integer, nullable: true }
        yearlyAverageCents: { type: integer, nullable: true }
    PriceSummary:
      description: Figures cover the last 90 days and are null below 3 reports from 3 reporters.
      type: object
      additionalProperties: false
      required:
        [
          state,
          category,
          unit,
          averageCents,
          medianCents,
          reportCount,
          yearlyAverageCents,
          yearlyMedianCents,
          trend,
          nextReportAt,
        ]
      properties:
        state: { $ref: '#/components/schemas/State' }
        category: { $ref: '#/components/schemas/PriceCategory' }
        unit: { $ref: '#/components/schemas/PriceUnit' }
        averageCents: { type: integer, nullable: true }
        medianCents: { type: integer, nullable: true }
        reportCount: { type: integer, nullable: true }
        yearlyAverageCents: { type: integer, nullable: true, description: Space categories only. }
        yearlyMedianCents: { type: integer, nullable: true, description: Space categories only. }
        trend:
          {
            type: array,
            minItems: 12,
            maxItems: 12,
            items: { $ref: '#/components/schemas/PriceTrendMonth' },
          }
        nextReportAt:
          description: When the caller may report again; null when they may now.
          type: integer
          nullable: true

    # Moderation
    NewFlag:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/FlagTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/Reason' }
    Flag:
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, reason, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/FlagTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    FlaggedContent:
      description: One target with its open flags. `id` is its oldest open flag.
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, author, isAuthorSuspended, reasons, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/FlagTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        author: { $ref: '#/components/schemas/Member' }
        isAuthorSuspended: { type: boolean }
        reasons: { type: array, items: { type: string } }
        createdAt: { $ref: '#/components/schemas/Instant' }
        facility: { $ref: '#/components/schemas/PublicFacility' }
        wantedPost: { $ref: '#/components/schemas/PublicWantedPost' }
        classified:
          {
            allOf:
              [
                { $ref: '#/components/schemas/Classified' },
                { $ref: '#/components/schemas/WithoutPrivateFields' },
              ],
          }
        message: { $ref: '#/components/schemas/Message' }
    FlaggedContentPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FlaggedContent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    FlagResolution:
      type: object
      additionalProperties: false
      required: [resolution]
      properties:
        resolution: { type: string, enum: [removed, dismissed] }
    ReviewUser:
      type: object
      additionalProperties: false
      required:
        [
          id,
          pseudonym,
          realName,
          company,
          phone,
          homeAreaName,
          roles,
          verification,
          rejectionReason,
          isSuspended,
          appliedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pseudonym: { type: string }
        realName: { type: string }
        company: { type: string }
        phone: { type: string, nullable: true }
        homeAreaName: { type: string }
        roles: { $ref: '#/components/schemas/Roles' }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectionReason: { type: string, nullable: true }
        isSuspended: { type: boolean }
        appliedAt: { $ref: '#/components/schemas/Instant' }
    ReviewUserPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReviewUser' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VerificationChange:
      type: object
      additionalProperties: false
      required: [verification]
      properties:
        verification: { type: string, enum: [verified, rejected] }
        reason: { $ref: '#/components/schemas/Reason' }
        expectedAppliedAt: { $ref: '#/components/schemas/Instant' } # The `appliedAt` that the moderator saw.
    Suspension:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }

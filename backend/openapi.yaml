openapi: 3.0.3
info:
  title: Pictostep API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - Account
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    patch:
      operationId: updateAccount
      tags:
      - Account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateAccountRequest'
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /account/delete:
    post:
      operationId: deleteAccount
      tags:
      - Account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /account/password:
    post:
      operationId: changePassword
      tags:
      - Account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /account/verify-email:
    post:
      operationId: verifyEmail
      tags:
      - Account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyEmailRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /account/verify-email/resend:
    post:
      operationId: resendVerification
      tags:
      - Account
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /auth/login:
    post:
      operationId: signIn
      tags:
      - Auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - Auth
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      tags:
      - Auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /auth/magic-link/redeem:
    post:
      operationId: redeemMagicLink
      tags:
      - Auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemMagicLinkRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - Auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /completions:
    post:
      operationId: uploadCompletions
      description: Answers each item, in request order. An unlinked phone gets one
        last upload of its earlier checks.
      tags:
      - Schedule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadCompletionsRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletionResults'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /device/status:
    put:
      operationId: reportDeviceStatus
      tags:
      - Devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceStatusRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /health:
    get:
      operationId: getHealth
      description: Answers 503 while the database is unreachable.
      tags:
      - Server
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /images:
    post:
      operationId: uploadImage
      tags:
      - Images
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadImageRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedImage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /images/{id}:
    get:
      operationId: getImage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Images
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /invites:
    post:
      operationId: createInvite
      tags:
      - Members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssueCodeRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /invites/join:
    post:
      operationId: joinByCode
      tags:
      - Members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinByCodeRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learner'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /learners:
    get:
      operationId: listLearners
      description: Each learner with today's totals, in that learner's time zone.
      tags:
      - Learners
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LearnerSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    post:
      operationId: createLearner
      tags:
      - Learners
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateLearnerRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learner'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /learners/{id}:
    get:
      operationId: getLearner
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Learners
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learner'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    patch:
      operationId: updateLearner
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Learners
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateLearnerRequest'
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learner'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    delete:
      operationId: deleteLearner
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Learners
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /learners/{id}/device:
    delete:
      operationId: unlinkDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Devices
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /learners/{id}/members:
    get:
      operationId: listMembers
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Members
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /learners/{id}/members/{user_id}:
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Members
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /links:
    post:
      operationId: createLink
      tags:
      - Devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssueCodeRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /links/claim:
    post:
      operationId: claimLink
      tags:
      - Devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimLinkRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSession'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /notifications:
    get:
      operationId: listNotifications
      tags:
      - Notifications
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      tags:
      - Notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgeNotificationsRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /progress:
    get:
      operationId: getProgress
      description: The last 30 days, oldest first.
      parameters:
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Progress'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /push-tokens:
    post:
      operationId: registerPushToken
      tags:
      - Notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /repeat-rules:
    get:
      operationId: listRepeatRules
      parameters:
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RepeatRule'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /repeat-rules/{id}:
    delete:
      operationId: stopRepeatRule
      description: Cancels the rule's dates after today.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /routines:
    get:
      operationId: listRoutines
      parameters:
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    post:
      operationId: createRoutine
      description: Repeating an id updates the draft until it has cards.
      tags:
      - Routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRoutineRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /routines/{id}:
    get:
      operationId: getRoutine
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    put:
      operationId: saveRoutine
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveRoutineRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    delete:
      operationId: archiveRoutine
      description: Stops its repeats and cancels its dates after today. History stays.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /routines/{id}/approve:
    post:
      operationId: approveRoutine
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveRoutineRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /routines/{id}/steps:
    post:
      operationId: generateSteps
      description: A routine that already has cards is returned unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /routines/{id}/steps/suggest:
    post:
      operationId: suggestStep
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestStepRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule:
    get:
      operationId: listSchedule
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    post:
      operationId: createScheduleEntry
      description: The date always gets an entry. repeat_days also adds a rule from
        that date on.
      tags:
      - Schedule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateScheduleEntryRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule/{id}:
    get:
      operationId: getScheduleEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    patch:
      operationId: updateScheduleEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateScheduleEntryRequest'
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
    delete:
      operationId: cancelScheduleEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule/{id}/refresh:
    post:
      operationId: refreshScheduleEntry
      description: Applies the routine's last approved version to today's entry.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule/{id}/skip:
    post:
      operationId: skipCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkipCardRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule/{id}/start:
    post:
      operationId: startScheduleEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /schedule/history:
    get:
      operationId: listPastRoutines
      description: Routines scheduled through today, newest first, with identical
        snapshots grouped.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: The next_cursor of the previous page.
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Schedule
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PastRoutinePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /server-info:
    get:
      operationId: getServerInfo
      tags:
      - Server
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerInfo'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /symbols/suggestions:
    post:
      operationId: suggestSymbols
      description: Rank symbols for a card's text, best first. POST keeps the text
        out of access logs.
      tags:
      - Symbols
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestSymbolsRequest'
        required: true
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SymbolSuggestions'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /sync:
    get:
      operationId: getSync
      description: Approved entries from yesterday through six days ahead. A cursor
        from today gets only the changes.
      parameters:
      - in: query
        name: learner_id
        schema:
          type: string
          format: uuid
        description: Optional for a device token.
      - in: query
        name: since
        schema:
          type: string
        description: The cursor of the previous response.
      tags:
      - Sync
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sync'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
  /time-zones:
    get:
      operationId: listTimeZones
      description: The choices for a learner's time zone. The app's JavaScript engine
        cannot list them.
      tags:
      - Server
      security:
      - deviceToken: []
      - caregiverToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeZone'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Client error
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Server error
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        display_name:
          type: string
        is_email_verified:
          type: boolean
        has_password:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - display_name
      - email
      - has_password
      - id
      - is_email_verified
    AcknowledgeNotificationsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - ids
    ApiError:
      type: object
      properties:
        code:
          enum:
          - validation_error
          - limit_exceeded
          - invalid_credentials
          - not_authenticated
          - access_revoked
          - permission_denied
          - not_found
          - method_not_allowed
          - version_conflict
          - invalid_state
          - code_expired
          - unsupported_media_type
          - rate_limited
          - server_error
          - step_generation_failed
          - service_unavailable
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        reason:
          type: string
          nullable: true
      required:
      - code
      - fields
      - message
      - reason
    ApproveRoutineRequest:
      type: object
      properties:
        expected_version:
          type: integer
      required:
      - expected_version
    Card:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        symbol_id:
          type: string
        image_id:
          type: string
          format: uuid
          nullable: true
        source:
          enum:
          - ai
          - manual
          type: string
        status:
          enum:
          - pending
          - approved
          type: string
      required:
      - id
      - image_id
      - source
      - status
      - symbol_id
      - text
    CardInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 30
        symbol_id:
          type: string
          minLength: 1
        image_id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - symbol_id
      - text
    ChangePasswordRequest:
      type: object
      properties:
        current_password:
          type: string
          maxLength: 256
        new_password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - new_password
    ClaimLinkRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        device_id:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - device_id
    Completion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        card_id:
          type: string
          format: uuid
        checked_at:
          type: string
          format: date-time
        undone:
          type: boolean
      required:
      - card_id
      - checked_at
      - id
      - undone
    CompletionInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        card_id:
          type: string
          format: uuid
        checked_at:
          type: string
          format: date-time
        undone:
          type: boolean
        scheduled_id:
          type: string
          format: uuid
      required:
      - card_id
      - checked_at
      - id
      - scheduled_id
      - undone
    CompletionResult:
      type: object
      properties:
        id:
          type: string
          description: The item's id as it was sent. Empty if that is not an ASCII
            string.
        status:
          enum:
          - accepted
          - rejected
          type: string
      required:
      - id
      - status
    CompletionResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CompletionResult'
      required:
      - results
    CreateLearnerRequest:
      type: object
      properties:
        nickname:
          type: string
          minLength: 1
          maxLength: 20
        avatar:
          type: string
          minLength: 1
        time_zone:
          type: string
          minLength: 1
        id:
          type: string
          format: uuid
      required:
      - avatar
      - id
      - nickname
      - time_zone
    CreateRoutineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        learner_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 40
        situation_text:
          type: string
          maxLength: 300
        reward:
          $ref: '#/components/schemas/RewardInputRequest'
      required:
      - id
      - learner_id
      - reward
      - situation_text
      - title
    CreateScheduleEntryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        routine_id:
          type: string
          format: uuid
        source_entry_id:
          type: string
          format: uuid
          description: Reuses that entry's snapshot.
        date:
          type: string
          format: date
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        repeat_days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
      required:
      - date
      - id
    DeleteAccountRequest:
      type: object
      properties:
        confirmation:
          type: string
          minLength: 1
      required:
      - confirmation
    DeviceSession:
      type: object
      properties:
        token:
          type: string
        learner:
          $ref: '#/components/schemas/LearnerSettings'
      required:
      - learner
      - token
    DeviceStatusRequest:
      type: object
      properties:
        has_voice:
          type: boolean
      required:
      - has_voice
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    IssueCodeRequest:
      type: object
      properties:
        learner_id:
          type: string
          format: uuid
      required:
      - learner_id
    IssuedCode:
      type: object
      properties:
        code:
          type: string
        expires_at:
          type: string
          format: date-time
        expires_in_seconds:
          type: integer
      required:
      - code
      - expires_at
      - expires_in_seconds
    JoinByCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
    Learner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        avatar:
          type: string
        time_zone:
          type: string
        has_pin:
          type: boolean
        tts_enabled:
          type: boolean
        tts_rate:
          type: number
          format: double
        sound_enabled:
          type: boolean
        haptics_enabled:
          type: boolean
        role:
          enum:
          - owner
          - co
          type: string
        device:
          allOf:
          - $ref: '#/components/schemas/LinkedDevice'
          nullable: true
      required:
      - avatar
      - device
      - haptics_enabled
      - has_pin
      - id
      - nickname
      - role
      - sound_enabled
      - time_zone
      - tts_enabled
      - tts_rate
    LearnerSettings:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        avatar:
          type: string
        time_zone:
          type: string
        has_pin:
          type: boolean
        tts_enabled:
          type: boolean
        tts_rate:
          type: number
          format: double
        sound_enabled:
          type: boolean
        haptics_enabled:
          type: boolean
      required:
      - avatar
      - haptics_enabled
      - has_pin
      - id
      - nickname
      - sound_enabled
      - time_zone
      - tts_enabled
      - tts_rate
    LearnerSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        avatar:
          type: string
        time_zone:
          type: string
        role:
          enum:
          - owner
          - co
          type: string
        routine_count:
          type: integer
        done_count:
          type: integer
        total_count:
          type: integer
        current_card_text:
          type: string
          nullable: true
      required:
      - avatar
      - current_card_text
      - done_count
      - id
      - nickname
      - role
      - routine_count
      - time_zone
      - total_count
    LinkedDevice:
      type: object
      properties:
        linked_at:
          type: string
          format: date-time
        linked_by_id:
          type: string
          format: uuid
          nullable: true
        last_synced_at:
          type: string
          format: date-time
          nullable: true
        has_voice:
          type: boolean
          nullable: true
      required:
      - has_voice
      - last_synced_at
      - linked_at
      - linked_by_id
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        is_password_reset:
          type: boolean
          default: false
          description: The link then opens the new password form.
      required:
      - email
    Member:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
        display_name:
          type: string
        email:
          type: string
        role:
          enum:
          - owner
          - co
          type: string
        joined_at:
          type: string
          format: date-time
        has_linked_device:
          type: boolean
      required:
      - display_name
      - email
      - has_linked_device
      - joined_at
      - role
      - user_id
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        learner_id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - id
      - learner_id
      - title
    PastRoutine:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        routine_id:
          type: string
          format: uuid
        snapshot:
          $ref: '#/components/schemas/Snapshot'
        last_date:
          type: string
          format: date
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        use_count:
          type: integer
      required:
      - entry_id
      - last_date
      - routine_id
      - snapshot
      - start_time
      - use_count
    PastRoutinePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PastRoutine'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PatchedUpdateAccountRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedUpdateLearnerRequest:
      type: object
      properties:
        nickname:
          type: string
          minLength: 1
          maxLength: 20
        avatar:
          type: string
          minLength: 1
        time_zone:
          type: string
          minLength: 1
        pin_hash:
          type: string
          minLength: 1
          pattern: ^sha256\$[0-9a-f]{32}\$[0-9a-f]{64}$
        tts_enabled:
          type: boolean
        tts_rate:
          type: number
          format: double
          maximum: 1.5
          minimum: 0.5
        sound_enabled:
          type: boolean
        haptics_enabled:
          type: boolean
    PatchedUpdateScheduleEntryRequest:
      type: object
      properties:
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        apply_to_repeats:
          type: boolean
          default: false
          description: Also changes the later dates of its rule.
    Progress:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/ProgressDay'
      required:
      - days
    ProgressDay:
      type: object
      properties:
        date:
          type: string
          format: date
        routines:
          type: array
          items:
            $ref: '#/components/schemas/ProgressRoutine'
      required:
      - date
      - routines
    ProgressRoutine:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        title:
          type: string
        done_count:
          type: integer
        total_count:
          type: integer
        is_reward_earned:
          type: boolean
      required:
      - done_count
      - entry_id
      - is_reward_earned
      - title
      - total_count
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
      required:
      - platform
      - token
    RedeemMagicLinkRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 256
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
    RepeatRule:
      type: object
      properties:
        id:
          type: string
          format: uuid
        routine_id:
          type: string
          format: uuid
        repeat_days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
      required:
      - id
      - repeat_days
      - routine_id
      - start_time
    Reward:
      type: object
      properties:
        text:
          type: string
        symbol_id:
          type: string
          nullable: true
        image_id:
          type: string
          format: uuid
          nullable: true
      required:
      - image_id
      - symbol_id
      - text
    RewardInputRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 40
        symbol_id:
          type: string
          nullable: true
          minLength: 1
        image_id:
          type: string
          format: uuid
          nullable: true
      required:
      - text
    Routine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        learner_id:
          type: string
          format: uuid
        title:
          type: string
        situation_text:
          type: string
        reward:
          $ref: '#/components/schemas/Reward'
        status:
          enum:
          - draft
          - approved
          type: string
        is_waiting_for_review:
          type: boolean
        is_archived:
          type: boolean
        version:
          type: integer
        approved_at:
          type: string
          format: date-time
          nullable: true
        updated_at:
          type: string
          format: date-time
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
      required:
      - approved_at
      - cards
      - id
      - is_archived
      - is_waiting_for_review
      - learner_id
      - reward
      - situation_text
      - status
      - title
      - updated_at
      - version
    SaveRoutineRequest:
      type: object
      properties:
        expected_version:
          type: integer
        title:
          type: string
          minLength: 1
          maxLength: 40
        reward:
          $ref: '#/components/schemas/RewardInputRequest'
        cards:
          type: array
          items:
            $ref: '#/components/schemas/CardInputRequest'
          maxItems: 20
          minItems: 1
      required:
      - cards
      - expected_version
      - reward
      - title
    ScheduleEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        started_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
        snapshot:
          allOf:
          - $ref: '#/components/schemas/Snapshot'
          nullable: true
          description: Null while waiting for review.
        completions:
          type: array
          items:
            $ref: '#/components/schemas/Completion'
        reward_earned_at:
          type: string
          format: date-time
          nullable: true
        routine_id:
          type: string
          format: uuid
        title:
          type: string
        repeat_rule_id:
          type: string
          format: uuid
          nullable: true
        repeat_days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        can_update_snapshot:
          type: boolean
      required:
      - can_update_snapshot
      - completions
      - created_at
      - date
      - id
      - repeat_days
      - repeat_rule_id
      - reward_earned_at
      - routine_id
      - snapshot
      - start_time
      - started_at
      - title
    ServerInfo:
      type: object
      properties:
        contact_email:
          type: string
          nullable: true
        uses_language_model:
          type: boolean
      required:
      - contact_email
      - uses_language_model
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
        requires_security_review:
          type: boolean
      required:
      - account
      - requires_security_review
      - token
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        display_name:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - display_name
      - email
      - password
    SkipCardRequest:
      type: object
      properties:
        card_id:
          type: string
          format: uuid
      required:
      - card_id
    Snapshot:
      type: object
      properties:
        title:
          type: string
        reward:
          $ref: '#/components/schemas/Reward'
        cards:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotCard'
      required:
      - cards
      - reward
      - title
    SnapshotCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        symbol_id:
          type: string
        image_id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - image_id
      - symbol_id
      - text
    SuggestStepRequest:
      type: object
      properties:
        card_id:
          type: string
          format: uuid
        card_texts:
          type: array
          items:
            type: string
            maxLength: 300
          maxItems: 20
      required:
      - card_id
      - card_texts
    SuggestSymbolsRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 300
      required:
      - text
    SymbolSuggestions:
      type: object
      properties:
        symbol_ids:
          type: array
          items:
            type: string
      required:
      - symbol_ids
    Sync:
      type: object
      properties:
        cursor:
          type: string
        is_full:
          type: boolean
          description: If true, entries replaces the cached schedule.
        learner:
          $ref: '#/components/schemas/LearnerSettings'
        pin_hash:
          type: string
          nullable: true
        window_end:
          type: string
          format: date
        entries:
          type: array
          items:
            $ref: '#/components/schemas/SyncEntry'
        removed_entry_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - cursor
      - entries
      - is_full
      - learner
      - pin_hash
      - removed_entry_ids
      - window_end
    SyncEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        started_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
        snapshot:
          $ref: '#/components/schemas/Snapshot'
        completions:
          type: array
          items:
            $ref: '#/components/schemas/Completion'
        reward_earned_at:
          type: string
          format: date-time
          nullable: true
      required:
      - completions
      - created_at
      - date
      - id
      - reward_earned_at
      - snapshot
      - start_time
      - started_at
    TimeZone:
      type: object
      properties:
        name:
          type: string
        country:
          type: string
        region:
          type: string
          description: Empty in a country with one zone.
      required:
      - country
      - name
      - region
    UploadCompletionsRequest:
      type: object
      properties:
        completions:
          type: array
          items:
            $ref: '#/components/schemas/CompletionInputRequest'
          maxItems: 500
      required:
      - completions
    UploadImageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        learner_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
      - learner_id
    UploadedImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    VerifyEmailRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
  securitySchemes:
    caregiverToken:
      type: http
      scheme: bearer
    deviceToken:
      type: http
      scheme: bearer

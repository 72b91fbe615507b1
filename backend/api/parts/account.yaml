paths:
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Mail a 6-digit code that is valid for 10 minutes and 5 attempts.
      x-access: guest
      x-rate-limit: 6
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: The code was sent.
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session, creating the account on first use.
      x-access: guest
      x-rate-limit: 12
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session.
      x-access: guest
      x-rate-limit: 12
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session and clear the push token.
      x-access: account
      responses:
        '204':
          description: The session was revoked.
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in account.
      x-access: account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    patch:
      operationId: updateMe
      summary: Change the profile or the settings.
      x-access: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
components:
  schemas:
    UserRole: { type: string, enum: [student, moderator] }
    UserStatus: { type: string, enum: [active, suspended] }
    GpaScale:
      type: string
      enum: ['4.0', '5.0', saudi_5, saudi_4, qatar_uae_4]
      x-enum-varnames: [Letter4, Letter5, Saudi5, Saudi4, QatarUae4]
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, example: lina@example.edu }
        language: { type: string, enum: [en, ar], description: The language of the e-mail; English by default. }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, example: lina@example.edu }
        code: { type: string, minLength: 6, maxLength: 20, description: Spaces and Arabic digits are accepted. }
    GoogleSignInRequest:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8000 }
    SignIn:
      type: object
      required: [token, user, isDeletionCancelled]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isDeletionCancelled: { type: boolean, description: This sign-in cancelled a pending deletion request. }
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - universityId
        - isVerified
        - role
        - status
        - gpaScale
        - timezone
        - hasAssistantConsent
        - hasNotifications
        - deletionRequestedAt
        - deletionDueAt
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, description: Empty until onboarding. }
        universityId: { type: string, nullable: true }
        university: { $ref: '#/components/schemas/UniversitySummary' }
        isVerified: { type: boolean, description: The address belongs to a domain of the selected university. }
        role: { $ref: '#/components/schemas/UserRole' }
        status: { $ref: '#/components/schemas/UserStatus' }
        gpaScale: { $ref: '#/components/schemas/GpaScale' }
        timezone: { type: string }
        hasAssistantConsent: { type: boolean }
        hasNotifications: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
        deletionDueAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 2, maxLength: 30 }
        universityId: { $ref: '#/components/schemas/Id' }
        gpaScale: { $ref: '#/components/schemas/GpaScale' }
        timezone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name. It changes at most once in 7 days.
        hasAssistantConsent: { type: boolean }
        hasNotifications: { type: boolean }

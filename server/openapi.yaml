openapi: 3.0.3
info:
  title: Mantenha API
  version: 1.0.0
  description: English and Cabo Verdean Kriolu translation, speech and voice feedback.
paths:
  /clips/{installId}:
    delete:
      operationId: deleteClips
      description: Delete the install's clips, transcripts and messages, and what
        was learned from them. Repeat until 204.
      parameters:
      - in: path
        name: installId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - jwtAuth: []
      responses:
        '202':
          description: The deletion is recorded and pending.
        '204':
          description: The deletion is complete.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Not Found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /correct:
    post:
      operationId: correctTranscript
      description: Respell a Portuguese recognizer's transcript as Kriolu. With a
        token, that install's own fixes apply.
      tags:
      - correct
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unauthorized
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /feedback:
    post:
      operationId: createFeedback
      description: Store a verdict on a transcript, with the recording if the user
        fixed it.
      tags:
      - feedback
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          description: A record with this id is already stored.
        '201':
          description: Stored.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Forbidden
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Gone
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /health:
    get:
      operationId: checkHealth
      description: Report that the process is serving. Uses neither PostgreSQL nor
        Redis.
      tags:
      - health
      responses:
        '204':
          description: No response body
  /installs:
    post:
      operationId: authenticateInstall
      description: Issue an access token. The first call for an installId registers
        it with the secret.
      tags:
      - installs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InstallRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Forbidden
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /messages:
    post:
      operationId: createMessage
      description: Store a message and notify the maintainers.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          description: A record with this id is already stored.
        '201':
          description: Stored.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Forbidden
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Gone
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /speak:
    post:
      operationId: speakText
      description: Synthesize Kriolu text as MP3.
      tags:
      - speak
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpeechRequest'
        required: true
      responses:
        '200':
          headers:
            X-Lexicon-Version:
              schema:
                type: string
              description: Changes when pronunciation changes; clients then drop their
                cached audio.
              required: true
          content:
            audio/mpeg:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
  /translate:
    post:
      operationId: translateText
      description: Translate between English and Kriolu. The text is not stored, logged
        or tied to an install.
      tags:
      - translate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TranslationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TranslationResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Too Many Requests
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Internal Server Error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Service Unavailable
components:
  schemas:
    Addressee:
      enum:
      - informal
      - elderMan
      - elderWoman
      - plural
      type: string
    CorrectionRequest:
      type: object
      properties:
        rawTranscript:
          type: string
          minLength: 1
          maxLength: 1000
        dialect:
          $ref: '#/components/schemas/Dialect'
      required:
      - dialect
      - rawTranscript
    CorrectionResponse:
      type: object
      properties:
        aiTranscript:
          type: string
      required:
      - aiTranscript
    Dialect:
      enum:
      - santiago
      - fogo
      - barlavento
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: The camelCase name of the invalid field.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    FeedbackRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Chosen by the app. A repeated id stores nothing.
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        lang:
          $ref: '#/components/schemas/Language'
        dialect:
          $ref: '#/components/schemas/Dialect'
        rawTranscript:
          type: string
          minLength: 1
          maxLength: 1000
        aiTranscript:
          type: string
          nullable: true
          maxLength: 1000
        finalText:
          type: string
          minLength: 1
          maxLength: 1000
        verdict:
          $ref: '#/components/schemas/Verdict'
        createdAt:
          type: string
          format: date-time
        audio:
          type: string
          format: binary
          description: Only with the verdict `fixed`. WAV, CAF or M4A; 10485760 bytes
            and 120 seconds at most.
      required:
      - createdAt
      - dialect
      - finalText
      - id
      - lang
      - rawTranscript
      - verdict
    Gloss:
      type: object
      properties:
        sourceText:
          type: string
        targetText:
          type: string
        entryId:
          type: string
          nullable: true
      required:
      - entryId
      - sourceText
      - targetText
    InstallRequest:
      type: object
      properties:
        installId:
          type: string
          format: uuid
        secret:
          type: string
          minLength: 32
          description: Generated at random by the app.
          maxLength: 128
      required:
      - installId
      - secret
    Language:
      enum:
      - en
      - kea
      type: string
    MessageKind:
      enum:
      - feedback
      - entryCorrection
      - translationCorrection
      type: string
    MessageRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Chosen by the app. A repeated id stores nothing.
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        kind:
          $ref: '#/components/schemas/MessageKind'
        text:
          type: string
          minLength: 1
          maxLength: 2000
        dialect:
          $ref: '#/components/schemas/Dialect'
        entryId:
          type: string
          minLength: 1
          maxLength: 200
        sourceText:
          type: string
          maxLength: 1000
        targetText:
          type: string
          maxLength: 2000
      required:
      - id
      - kind
      - text
    SpeechRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
        dialect:
          $ref: '#/components/schemas/Dialect'
      required:
      - dialect
      - text
    TokenResponse:
      type: object
      properties:
        accessToken:
          type: string
        expiresIn:
          type: integer
          description: The token's lifetime in seconds.
      required:
      - accessToken
      - expiresIn
    TranslationRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
        sourceLang:
          $ref: '#/components/schemas/Language'
        dialect:
          $ref: '#/components/schemas/Dialect'
        addressee:
          $ref: '#/components/schemas/Addressee'
      required:
      - dialect
      - sourceLang
      - text
    TranslationResponse:
      type: object
      properties:
        targetText:
          type: string
        glosses:
          type: array
          items:
            $ref: '#/components/schemas/Gloss'
        guessedWords:
          type: array
          items:
            type: string
          description: Made by a cognate rule.
        unknownWords:
          type: array
          items:
            type: string
          description: Passed through untranslated.
        hasAddressee:
          type: boolean
          description: Whether `addressee` affects this translation.
      required:
      - glosses
      - guessedWords
      - hasAddressee
      - targetText
      - unknownWords
    Verdict:
      enum:
      - correct
      - fixed
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

openapi: 3.0.3
info:
  title: Triple Bill API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: get_account
      description: Return the signed-in account.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    patch:
      operationId: update_account
      description: Change the streaming region.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    delete:
      operationId: delete_account
      description: Delete the account with its searches and its watchlist.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/code:
    post:
      operationId: send_code
      description: Email a six-digit sign-in code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_email, invalid_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: resend_too_soon, too_many_codes
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: email_unavailable, service_unavailable
  /auth/sign-out:
    post:
      operationId: revoke_token
      description: Revoke the token of this request. The account's other tokens stay
        valid.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/verify:
    post:
      operationId: verify_code
      description: Exchange a code for a session token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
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
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_email, wrong_code, code_expired, invalid_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: code_locked
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /films/{film_id}:
    get:
      operationId: get_film
      description: Return a film and where it can be watched in `region`.
      parameters:
      - in: path
        name: film_id
        schema:
          type: integer
        required: true
      - in: query
        name: region
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
        required: true
      tags:
      - films
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilmListing'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: model_unavailable, service_unavailable
  /health:
    get:
      operationId: get_health
      description: Confirm that the API process is reachable. HEAD is accepted too.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
  /images/{size}/{file_name}:
    get:
      operationId: get_image
      description: Return a poster or backdrop. `file_name` is its path without the
        leading slash.
      parameters:
      - in: path
        name: file_name
        schema:
          type: string
          pattern: ^[\w.-]+$
        required: true
      - in: path
        name: size
        schema:
          type: string
          enum:
          - w1280
          - w154
          - w185
          - w300
          - w342
          - w500
          - w780
          - w92
        required: true
      tags:
      - images
      security:
      - {}
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: model_unavailable, service_unavailable
  /search:
    post:
      operationId: create_search
      description: Return up to three verified films for a prompt, within 55 seconds.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        description: A random UUID that identifies a guest. Required when there is
          no token.
      tags:
      - search
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSearchRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Search'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_prompt, invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: no_matches
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: limit_reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: model_unavailable, service_unavailable
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: timeout
  /searches:
    get:
      operationId: list_searches
      description: Return the account's last 20 searches, the latest first.
      parameters:
      - in: query
        name: latest_per_prompt
        schema:
          type: boolean
          default: false
        description: Skip a search when a later one has the same prompt.
      tags:
      - searches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Search'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    delete:
      operationId: clear_searches
      description: Delete the account's search history. Today's usage is unchanged.
      tags:
      - searches
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /usage:
    get:
      operationId: get_usage
      description: Return the caller's search count and limit for the current UTC
        date.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        description: A random UUID that identifies a guest. Required when there is
          no token.
      tags:
      - usage
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /watchlist:
    get:
      operationId: get_watchlist
      description: Return the changes after the cursor `since`, oldest first, including
        tombstones.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
        description: The cursor of the previous response.
      tags:
      - watchlist
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchlistPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /watchlist/{film_id}:
    put:
      operationId: save_watchlist_item
      description: Save, change or delete an item, and return the version with the
        latest `updated_at`.
      parameters:
      - in: path
        name: film_id
        schema:
          type: integer
        required: true
      tags:
      - watchlist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WatchlistVersionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchlistItem'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: watchlist_full
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: request_too_large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        region:
          type: string
          pattern: ^[A-Za-z]{2}$
      required:
      - email
      - id
      - region
    Availability:
      type: object
      properties:
        film_id:
          type: integer
        region:
          type: string
        stream:
          type: array
          items:
            type: string
        rent:
          type: array
          items:
            type: string
        buy:
          type: array
          items:
            type: string
        watch_url:
          type: string
          nullable: true
        fetched_at:
          type: string
          format: date-time
      required:
      - buy
      - fetched_at
      - film_id
      - region
      - rent
      - stream
      - watch_url
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - not_found
      - request_too_large
      - server_error
      - service_unavailable
      - not_authenticated
      - account_deleted
      - invalid_email
      - wrong_code
      - code_expired
      - code_locked
      - resend_too_soon
      - too_many_codes
      - email_unavailable
      - invalid_prompt
      - no_matches
      - limit_reached
      - model_unavailable
      - timeout
      - watchlist_full
      type: string
    Film:
      type: object
      properties:
        film_id:
          type: integer
        title:
          type: string
        original_title:
          type: string
        year:
          type: integer
        director:
          type: string
          description: Co-directors are separated by commas.
        runtime_min:
          type: integer
          nullable: true
        poster_path:
          type: string
          nullable: true
        backdrop_path:
          type: string
          nullable: true
        rating:
          type: number
          format: double
          description: The community's average vote, from 0 to 10.
        vote_count:
          type: integer
        fetched_at:
          type: string
          format: date-time
      required:
      - backdrop_path
      - director
      - fetched_at
      - film_id
      - original_title
      - poster_path
      - rating
      - runtime_min
      - title
      - vote_count
      - year
    FilmListing:
      type: object
      properties:
        film:
          $ref: '#/components/schemas/Film'
        availability:
          allOf:
          - $ref: '#/components/schemas/Availability'
          nullable: true
          description: Null means unknown.
      required:
      - availability
      - film
    NewSearchRequest:
      type: object
      properties:
        prompt:
          type: string
          minLength: 1
          description: 3 to 300 code points after trimming, not only punctuation.
        region:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
        excludeFilmIds:
          type: array
          items:
            type: integer
            maximum: 2147483647
            minimum: 1
          maxItems: 10000
        id:
          type: string
          format: uuid
          description: A repeated id from the same caller returns the same search,
            counted once.
      required:
      - prompt
      - region
    PatchedAccountRequest:
      type: object
      properties:
        region:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
    RecommendationText:
      type: object
      properties:
        why_it_fits:
          type: string
          maxLength: 600
        influences:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 3
        movement:
          type: string
          maxLength: 120
        connection:
          type: string
          maxLength: 300
      required:
      - connection
      - influences
      - movement
      - why_it_fits
    RecommendationTextRequest:
      type: object
      properties:
        why_it_fits:
          type: string
          minLength: 1
          maxLength: 600
        influences:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 3
        movement:
          type: string
          maxLength: 120
        connection:
          type: string
          maxLength: 300
      required:
      - connection
      - influences
      - movement
      - why_it_fits
    Search:
      type: object
      properties:
        id:
          type: string
          format: uuid
        prompt:
          type: string
        region:
          type: string
        created_at:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/SearchItem'
      required:
      - created_at
      - id
      - items
      - prompt
      - region
    SearchItem:
      type: object
      properties:
        why_it_fits:
          type: string
          maxLength: 600
        influences:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 3
        movement:
          type: string
          maxLength: 120
        connection:
          type: string
          maxLength: 300
        rank:
          type: integer
        film:
          $ref: '#/components/schemas/Film'
        availability:
          allOf:
          - $ref: '#/components/schemas/Availability'
          nullable: true
          description: Null when it is unknown.
      required:
      - availability
      - connection
      - film
      - influences
      - movement
      - rank
      - why_it_fits
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    StatusEnum:
      enum:
      - to_watch
      - watched
      type: string
    Usage:
      type: object
      properties:
        search_count:
          type: integer
        search_limit:
          type: integer
        resets_at:
          type: string
          format: date-time
      required:
      - resets_at
      - search_count
      - search_limit
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
        region:
          type: string
          minLength: 1
          default: US
          description: Applies only to a new account.
          pattern: ^[A-Za-z]{2}$
      required:
      - code
      - email
    WatchlistItem:
      type: object
      description: A saved film. A tombstone has `deleted` set, empty strings, year
        0 and nulls.
      properties:
        title:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 9999
          minimum: 0
        director:
          type: string
          maxLength: 1000
        poster_path:
          type: string
          nullable: true
          maxLength: 255
        status:
          $ref: '#/components/schemas/StatusEnum'
        added_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        deleted:
          type: boolean
        recommendation:
          allOf:
          - $ref: '#/components/schemas/RecommendationText'
          nullable: true
        film_id:
          type: integer
      required:
      - added_at
      - deleted
      - director
      - film_id
      - poster_path
      - recommendation
      - status
      - title
      - updated_at
      - year
    WatchlistPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WatchlistItem'
        cursor:
          type: integer
        has_more:
          type: boolean
      required:
      - cursor
      - has_more
      - items
    WatchlistVersionRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 500
        year:
          type: integer
          maximum: 9999
          minimum: 0
        director:
          type: string
          maxLength: 1000
        poster_path:
          type: string
          nullable: true
          minLength: 1
          maxLength: 255
        status:
          $ref: '#/components/schemas/StatusEnum'
        added_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        deleted:
          type: boolean
        recommendation:
          allOf:
          - $ref: '#/components/schemas/RecommendationTextRequest'
          nullable: true
          description: If omitted, the stored text is kept.
      required:
      - added_at
      - deleted
      - director
      - poster_path
      - status
      - title
      - updated_at
      - year
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer

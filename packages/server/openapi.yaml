openapi: 3.0.3
info:
  title: Waybell API
  version: 1.0.0
paths:
  /alerts:
    get:
      operationId: alerts_list
      description: Alerts raised in a range of at most 90 days, in the organization's
        time zone.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first date. The default makes the range 7 days.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - newest
          - oldest
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 7f537da763d25c2c
          enum:
          - acknowledged
          - open
          - resolved
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last date, at most 89 days after from. The default is today.
      tags:
      - alerts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/{id}:
    get:
      operationId: alerts_retrieve
      description: One alert. Repeating its status changes nothing, and a backward
        move returns 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: alerts_partial_update
      description: One alert. Repeating its status changes nothing, and a backward
        move returns 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlertStatusRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/summary:
    get:
      operationId: alerts_summary_retrieve
      description: Open alerts of any date.
      tags:
      - alerts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance:
    get:
      operationId: listAttendance
      description: List the scans of one trip, or of one student on one date, oldest
        first.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The date to search for studentRef. The default is today.
      - in: query
        name: studentRef
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: The whole reference, in any letter case.
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - attendance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: 'Report each service. The status is 503 only without the database:
        ingest and reads need nothing else.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/attendance:
    post:
      operationId: ingest_attendance_create
      description: Store a batch of scans. An invalid element is listed in rejections
        and does not affect the others.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanBatchRequest'
        required: true
      security:
      - ingestKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/osmand/{key}:
    get:
      operationId: ingest_osmand_retrieve
      description: Store one position from a phone tracker. An unusable position gets
        200, and an unknown device 404.
      parameters:
      - in: query
        name: alarm
        schema:
          type: string
          minLength: 1
        description: sos raises an alert.
      - in: query
        name: bearing
        schema:
          type: number
          format: double
        description: Also accepted as heading.
      - in: query
        name: id
        schema:
          type: string
          minLength: 1
          maxLength: 128
        description: Also accepted as deviceid.
        required: true
      - in: path
        name: key
        schema:
          type: string
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
        description: Also accepted as location=LAT,LON.
      - in: query
        name: lon
        schema:
          type: number
          format: double
      - in: query
        name: speed
        schema:
          type: number
          format: double
        description: In the key's speed unit, by default knots.
      - in: query
        name: timestamp
        schema:
          type: string
          minLength: 1
        description: ISO 8601 (in UTC if it has no offset), Unix seconds or Unix milliseconds.
          Defaults to the time of receipt.
      - in: query
        name: valid
        schema:
          type: boolean
      tags:
      - ingest
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: ingest_osmand_create
      description: Store one position from Traccar Client 10 (form) or 9 (JSON).
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - ingest
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/OsmAndPositionRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/TraccarClientMessageRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/positions:
    post:
      operationId: ingest_positions_create
      description: Store a batch of positions. An invalid element is listed in rejections
        and does not affect the others.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionBatchRequest'
        required: true
      security:
      - ingestKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/traccar:
    post:
      operationId: ingest_traccar_create
      description: Store one position that a Traccar server forwards.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TraccarForwardingRequest'
        required: true
      security:
      - ingestKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /live:
    get:
      operationId: live_retrieve
      description: |-
        Open the WebSocket. The client sends one AuthenticateMessage, and the server sends LiveMessages.

        Close codes: 4401, the token is invalid, expired or revoked; 4403, access was removed or the account was
        disabled; 4408, no message arrived within 10 seconds, or the client fell 10 seconds behind; 4503, the server
        lost Redis or PostgreSQL.
      tags:
      - live
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveMessage'
            application/vnd.waybell.client+json:
              schema:
                $ref: '#/components/schemas/AuthenticateMessage'
          description: The server's messages.
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/photo:
    get:
      operationId: me_photo_retrieve
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: me_photo_create
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /org:
    get:
      operationId: org_retrieve
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - org
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: org_partial_update
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - org
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganizationUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orgs:
    get:
      operationId: orgs_list
      tags:
      - orgs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Organization'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routes:
    get:
      operationId: listRoutes
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - routes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Route'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedules:
    get:
      operationId: listSchedules
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      parameters:
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites:
    get:
      operationId: listSites
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stops:
    get:
      operationId: listStops
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - stops
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Stop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stops/{id}/arrivals:
    get:
      operationId: listStopArrivals
      description: List today's recent and remaining arrivals at a stop, in time order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stops
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StopArrival'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips:
    get:
      operationId: listTrips
      description: List trips, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: state
        schema:
          type: array
          items:
            enum:
            - active
            - completed
            - cancelled
            type: string
            x-spec-enum-id: 03f581a814a5059a
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - trips
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTripSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}:
    get:
      operationId: getTrip
      description: Return a trip with its stop times, arrival estimates and trace.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vehicles:
    get:
      operationId: listVehicles
      description: Base of every view of an organization's records. The organization's
        time zone is current during the request.
      tags:
      - vehicles
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vehicles/{id}/runs:
    get:
      operationId: listVehicleRuns
      description: List a vehicle's runs of today, and its next run if none of them
        is upcoming.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/VehicleRun'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Alert:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        version:
          type: integer
        category:
          enum:
          - vehicle
          - user
          - expiry
          type: string
          x-spec-enum-id: 41543e3949c1d554
        type:
          enum:
          - sos
          - student_not_alighted
          - overspeed
          - signal_lost
          - off_route
          - running_late
          - trip_not_started
          - login_locked
          - document_expiry
          type: string
          x-spec-enum-id: e9669c88d52d2560
        isUrgent:
          type: boolean
        isBackfilled:
          type: boolean
          description: Found in positions that arrived late. Do not notify.
        message:
          type: string
        details:
          $ref: '#/components/schemas/AlertDetails'
        vehicleId:
          type: string
          format: uuid
          nullable: true
        vehicleLabel:
          type: string
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        routeName:
          type: string
          nullable: true
        tripId:
          type: string
          format: uuid
          nullable: true
        userRef:
          type: string
          nullable: true
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
        occurredAt:
          type: string
          format: date-time
          description: When the condition began.
        endedAt:
          type: string
          format: date-time
          nullable: true
          description: When the condition ended.
        escalatedAt:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - open
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: 7f537da763d25c2c
        actedBy:
          type: string
          format: uuid
          nullable: true
        actedAt:
          type: string
          format: date-time
          nullable: true
        acknowledgedBy:
          type: string
          format: uuid
          nullable: true
        acknowledgedByName:
          type: string
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolvedByName:
          type: string
          nullable: true
        resolvedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - acknowledgedAt
      - acknowledgedBy
      - acknowledgedByName
      - actedAt
      - actedBy
      - category
      - createdAt
      - details
      - endedAt
      - escalatedAt
      - id
      - isBackfilled
      - isUrgent
      - lat
      - lng
      - message
      - occurredAt
      - orgId
      - resolvedAt
      - resolvedBy
      - resolvedByName
      - routeId
      - routeName
      - status
      - tripId
      - type
      - userRef
      - vehicleId
      - vehicleLabel
      - version
    AlertDetails:
      type: object
      description: Measured values. Each alert type has only its own.
      properties:
        speedKmh:
          type: integer
          description: 'overspeed: the highest speed.'
        limitKmh:
          type: integer
        distanceMeters:
          type: integer
          description: 'off_route: the greatest distance.'
        delaySeconds:
          type: integer
          description: 'running_late: the greatest delay.'
        signalCount:
          type: integer
          description: 'sos: the number of alarms received.'
        vehicleCount:
          type: integer
          description: 'signal_lost: set if it stands for the fleet.'
        runName:
          type: string
        studentRefs:
          type: array
          items:
            type: string
        laterScannedStudentRefs:
          type: array
          items:
            type: string
          description: Those of studentRefs whose scan arrived since.
        failedAttemptCount:
          type: integer
        documentName:
          type: string
        expiresOn:
          type: string
          format: date
    AlertSummary:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        openCount:
          type: integer
        oldestOpenAt:
          type: string
          format: date-time
          nullable: true
      required:
      - oldestOpenAt
      - openCount
    Attendance:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        vehicleId:
          type: string
          format: uuid
          nullable: true
        vehicleLabel:
          type: string
        stopId:
          type: string
          format: uuid
          nullable: true
        stopIndex:
          type: integer
          nullable: true
        stopName:
          type: string
          nullable: true
        studentRef:
          type: string
        event:
          enum:
          - boarded
          - alighted
          type: string
          x-spec-enum-id: 5538d07332899d80
        at:
          type: string
          format: date-time
      required:
      - at
      - event
      - id
      - stopId
      - stopIndex
      - stopName
      - studentRef
      - tripId
      - vehicleId
      - vehicleLabel
    AuthenticateMessage:
      type: object
      properties:
        type:
          enum:
          - authenticate
          type: string
          x-spec-enum-id: 2df79ccf365de462
        token:
          type: string
          description: A session token.
        organizationId:
          type: string
          format: uuid
      required:
      - organizationId
      - token
      - type
    ChangesMessage:
      type: object
      description: 'Changed records, and the resources to refetch. Frames can arrive
        out of order: compare versions.'
      properties:
        type:
          enum:
          - changes
          type: string
          x-spec-enum-id: 57d75af72717f98f
        vehicles:
          type: array
          items:
            $ref: '#/components/schemas/VehicleChange'
        trips:
          type: array
          items:
            $ref: '#/components/schemas/TripChange'
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        refetch:
          type: array
          items:
            enum:
            - me
            - org
            - vehicles
            - routes
            - stops
            - sites
            - schedules
            - trips
            - attendance
            - alerts
            type: string
            x-spec-enum-id: 34723d2e399a217f
      required:
      - alerts
      - refetch
      - trips
      - type
      - vehicles
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    Health:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        database:
          type: boolean
        redis:
          type: boolean
        worker:
          type: boolean
      required:
      - database
      - redis
      - worker
    HeartbeatMessage:
      type: object
      description: Sent every 15 seconds.
      properties:
        type:
          enum:
          - heartbeat
          type: string
          x-spec-enum-id: 4f8ca807357660a1
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
      - type
    IngestRejection:
      type: object
      properties:
        index:
          type: integer
          minimum: 0
        code:
          enum:
          - unknown_device
          - key_not_allowed
          - invalid_record
          - no_fix
          - invalid_coordinates
          - invalid_timestamp
          - future_timestamp
          - expired_timestamp
          - implausible_jump
          type: string
          x-spec-enum-id: f9e211c14b4b6d82
      required:
      - code
      - index
    IngestResult:
      type: object
      properties:
        acceptedCount:
          type: integer
          minimum: 0
          description: Includes duplicates and heartbeats.
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/IngestRejection'
      required:
      - acceptedCount
      - rejections
    LiveMessage:
      oneOf:
      - $ref: '#/components/schemas/ReadyMessage'
      - $ref: '#/components/schemas/HeartbeatMessage'
      - $ref: '#/components/schemas/ChangesMessage'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyMessage'
          heartbeat: '#/components/schemas/HeartbeatMessage'
          changes: '#/components/schemas/ChangesMessage'
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    Me:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        activeOrgId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        email:
          type: string
        phone:
          type: string
          nullable: true
          readOnly: true
        photoUrl:
          type: string
          nullable: true
          description: Requires the bearer token. Each upload has a new URL, so image
            caches never show a replaced photo.
          readOnly: true
        role:
          enum:
          - admin
          - member
          - null
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
          nullable: true
        pushToken:
          type: string
          nullable: true
          readOnly: true
      required:
      - activeOrgId
      - email
      - id
      - name
      - orgIds
      - phone
      - photoUrl
      - pushToken
      - role
    Organization:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        contactPhone:
          type: string
          nullable: true
          readOnly: true
        logoText:
          type: string
        modes:
          type: array
          items:
            enum:
            - fleet
            - school
            type: string
            x-spec-enum-id: 699d6ef3b66b78f7
        timeZone:
          type: string
        utcOffsetMinutes:
          type: integer
          readOnly: true
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
      required:
      - contactPhone
      - id
      - logoText
      - modes
      - name
      - role
      - timeZone
      - utcOffsetMinutes
    OsmAndPositionRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Also accepted as deviceid.
          maxLength: 128
        lat:
          type: number
          format: double
          description: Also accepted as location=LAT,LON.
        lon:
          type: number
          format: double
        timestamp:
          type: string
          minLength: 1
          description: ISO 8601 (in UTC if it has no offset), Unix seconds or Unix
            milliseconds. Defaults to the time of receipt.
        speed:
          type: number
          format: double
          description: In the key's speed unit, by default knots.
        bearing:
          type: number
          format: double
          description: Also accepted as heading.
        valid:
          type: boolean
        alarm:
          type: string
          minLength: 1
          description: sos raises an alert.
      required:
      - id
    PaginatedAlertList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          nullable: true
    PaginatedTripSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
        next:
          type: string
          nullable: true
    PatchedAlertStatusRequest:
      type: object
      properties:
        status:
          enum:
          - open
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: 7f537da763d25c2c
    PatchedMeUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        phone:
          type: string
          nullable: true
        activeOrgId:
          type: string
          format: uuid
        pushToken:
          type: string
          nullable: true
          maxLength: 255
    PatchedOrganizationUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        contactPhone:
          type: string
          nullable: true
        logoText:
          type: string
          nullable: true
          maxLength: 4
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    PositionBatchRequest:
      type: object
      properties:
        positions:
          type: array
          items:
            $ref: '#/components/schemas/PositionRequest'
          maxItems: 5000
      required:
      - positions
    PositionRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 128
        timestamp:
          type: string
          format: date-time
          description: ISO 8601 (in UTC if it has no offset), Unix seconds or Unix
            milliseconds.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        speedKmh:
          type: number
          format: double
          minimum: 0
          nullable: true
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
      required:
      - deviceId
      - lat
      - lng
      - timestamp
    ReadyMessage:
      type: object
      description: Sent once, after authentication. Every later change is on the socket,
        so this is the moment to refetch.
      properties:
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
      - type
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Route:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        shortName:
          type: string
        color:
          type: string
          description: '#RRGGBB'
        mode:
          enum:
          - fleet
          - school
          type: string
          x-spec-enum-id: 699d6ef3b66b78f7
        stopIds:
          type: array
          items:
            type: string
            format: uuid
        polyline:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          description: '[lat, lng] pairs.'
        runCount:
          type: integer
        scansBoardingOnly:
          type: boolean
          description: Whether students scan only when they board.
      required:
      - color
      - id
      - mode
      - name
      - orgId
      - polyline
      - runCount
      - scansBoardingOnly
      - shortName
      - stopIds
    ScanBatchRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/ScanRequest'
          maxItems: 5000
      required:
      - events
    ScanRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 128
        studentRef:
          type: string
          minLength: 1
          maxLength: 64
        event:
          enum:
          - boarded
          - alighted
          type: string
          x-spec-enum-id: 5538d07332899d80
        at:
          type: string
          format: date-time
          description: ISO 8601 (in UTC if it has no offset), Unix seconds or Unix
            milliseconds.
      required:
      - at
      - deviceId
      - event
      - studentRef
    Schedule:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        routeId:
          type: string
          format: uuid
        stopId:
          type: string
          format: uuid
        plannedTime:
          type: string
          description: HH:mm in the organization's time zone.
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: The run's service days, from 0 = Sunday.
        runId:
          type: string
          format: uuid
        stopIndex:
          type: integer
        runName:
          type: string
        vehicleId:
          type: string
          format: uuid
          nullable: true
      required:
      - days
      - id
      - plannedTime
      - routeId
      - runId
      - runName
      - stopId
      - stopIndex
      - vehicleId
    Site:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        vehicleIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - address
      - id
      - lat
      - lng
      - name
      - orgId
      - vehicleIds
    Stop:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        kind:
          enum:
          - school
          - depot
          - pickup
          - other
          type: string
          x-spec-enum-id: ed083c3d8cd9b498
        routeIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - id
      - kind
      - lat
      - lng
      - name
      - orgId
      - routeIds
    StopArrival:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        routeId:
          type: string
          format: uuid
        runId:
          type: string
          format: uuid
          nullable: true
        runName:
          type: string
          nullable: true
        tripId:
          type: string
          format: uuid
          nullable: true
        vehicleId:
          type: string
          format: uuid
          nullable: true
        stopIndex:
          type: integer
        state:
          enum:
          - arriving
          - passed
          - skipped
          - scheduled
          - cancelled
          type: string
          x-spec-enum-id: a3bfc8033cdd4f61
        plannedAt:
          type: string
          format: date-time
          nullable: true
        estimatedAt:
          type: string
          format: date-time
          nullable: true
        actualAt:
          type: string
          format: date-time
          nullable: true
        delaySeconds:
          type: integer
          nullable: true
      required:
      - actualAt
      - delaySeconds
      - estimatedAt
      - plannedAt
      - routeId
      - runId
      - runName
      - state
      - stopIndex
      - tripId
      - vehicleId
    StopEvent:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        stopId:
          type: string
          format: uuid
          nullable: true
        stopIndex:
          type: integer
        stopName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        plannedAt:
          type: string
          format: date-time
          nullable: true
        actualAt:
          type: string
          format: date-time
          nullable: true
          description: The departure time at the first stop.
        estimatedAt:
          type: string
          format: date-time
          nullable: true
        state:
          enum:
          - pending
          - visited
          - skipped
          type: string
          x-spec-enum-id: aeb11fa399475b77
      required:
      - actualAt
      - estimatedAt
      - lat
      - lng
      - plannedAt
      - state
      - stopId
      - stopIndex
      - stopName
    TokenPair:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        sessionToken:
          type: string
        refreshToken:
          type: string
      required:
      - refreshToken
      - sessionToken
    TraccarClientCoordinatesRequest:
      type: object
      properties:
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        speed:
          type: number
          format: double
          description: In m/s; -1 if unknown.
        heading:
          type: number
          format: double
          description: -1 if unknown.
      required:
      - latitude
      - longitude
    TraccarClientLocationRequest:
      type: object
      properties:
        timestamp:
          type: string
          format: date-time
        coords:
          $ref: '#/components/schemas/TraccarClientCoordinatesRequest'
        extras:
          type: object
          additionalProperties: {}
          description: An alarm of sos raises an alert.
      required:
      - coords
      - timestamp
    TraccarClientMessageRequest:
      type: object
      properties:
        device_id:
          type: string
          minLength: 1
          maxLength: 128
        location:
          $ref: '#/components/schemas/TraccarClientLocationRequest'
      required:
      - device_id
      - location
    TraccarDeviceRequest:
      type: object
      properties:
        uniqueId:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - uniqueId
    TraccarForwardingRequest:
      type: object
      properties:
        device:
          $ref: '#/components/schemas/TraccarDeviceRequest'
        position:
          $ref: '#/components/schemas/TraccarPositionRequest'
      required:
      - device
      - position
    TraccarPositionRequest:
      type: object
      properties:
        fixTime:
          type: string
          format: date-time
        deviceTime:
          type: string
          format: date-time
        valid:
          type: boolean
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        speed:
          type: number
          format: double
          description: In knots.
        course:
          type: number
          format: double
        attributes:
          type: object
          additionalProperties: {}
          description: An alarm of sos raises an alert.
      required:
      - fixTime
      - latitude
      - longitude
    Trip:
      type: object
      description: A trip with its stops and trace.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        vehicleId:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - active
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 03f581a814a5059a
        nextStopId:
          type: string
          format: uuid
          nullable: true
        nextStopIndex:
          type: integer
          nullable: true
        etaNextStop:
          type: string
          format: date-time
          nullable: true
        delaySeconds:
          type: integer
          nullable: true
          description: Negative if the vehicle is early.
        vehicleLabel:
          type: string
        routeId:
          type: string
          format: uuid
          nullable: true
        routeName:
          type: string
          nullable: true
        runId:
          type: string
          format: uuid
          nullable: true
        runName:
          type: string
          nullable: true
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        distanceMeters:
          type: integer
          description: The length of the trace. Lists give 0 until the trip ends.
        stopCount:
          type: integer
        stopEvents:
          type: array
          items:
            $ref: '#/components/schemas/StopEvent'
        trace:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          description: '[lat, lng, Unix seconds] points in time order.'
        progressMeters:
          type: number
          format: double
          nullable: true
          description: The distance along the route's line.
      required:
      - delaySeconds
      - distanceMeters
      - endedAt
      - etaNextStop
      - id
      - nextStopId
      - nextStopIndex
      - progressMeters
      - routeId
      - routeName
      - runId
      - runName
      - startedAt
      - state
      - stopCount
      - stopEvents
      - trace
      - vehicleId
      - vehicleLabel
      - version
    TripChange:
      oneOf:
      - $ref: '#/components/schemas/TripSummary'
      - $ref: '#/components/schemas/TripUpdate'
    TripSummary:
      type: object
      description: A trip without its stops and trace.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        vehicleId:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - active
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 03f581a814a5059a
        nextStopId:
          type: string
          format: uuid
          nullable: true
        nextStopIndex:
          type: integer
          nullable: true
        etaNextStop:
          type: string
          format: date-time
          nullable: true
        delaySeconds:
          type: integer
          nullable: true
          description: Negative if the vehicle is early.
        vehicleLabel:
          type: string
        routeId:
          type: string
          format: uuid
          nullable: true
        routeName:
          type: string
          nullable: true
        runId:
          type: string
          format: uuid
          nullable: true
        runName:
          type: string
          nullable: true
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        distanceMeters:
          type: integer
          description: The length of the trace. Lists give 0 until the trip ends.
        stopCount:
          type: integer
      required:
      - delaySeconds
      - distanceMeters
      - endedAt
      - etaNextStop
      - id
      - nextStopId
      - nextStopIndex
      - routeId
      - routeName
      - runId
      - runName
      - startedAt
      - state
      - stopCount
      - vehicleId
      - vehicleLabel
      - version
    TripUpdate:
      type: object
      description: The fields of a trip that a position can change.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        vehicleId:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - active
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 03f581a814a5059a
        nextStopId:
          type: string
          format: uuid
          nullable: true
        nextStopIndex:
          type: integer
          nullable: true
        etaNextStop:
          type: string
          format: date-time
          nullable: true
        delaySeconds:
          type: integer
          nullable: true
          description: Negative if the vehicle is early.
      required:
      - delaySeconds
      - etaNextStop
      - id
      - nextStopId
      - nextStopIndex
      - state
      - vehicleId
      - version
    Vehicle:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        plate:
          type: string
        label:
          type: string
        mode:
          enum:
          - fleet
          - school
          type: string
          x-spec-enum-id: 699d6ef3b66b78f7
        routeId:
          type: string
          format: uuid
          nullable: true
          description: The route of the current trip, else of the next run, else the
            first assigned route.
        routeIds:
          type: array
          items:
            type: string
            format: uuid
        siteId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - moving
          - idle
          - offline
          type: string
          x-spec-enum-id: 931b42d0a11a1666
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        headingDeg:
          type: integer
          maximum: 359
          minimum: 0
        speedKmh:
          type: number
          format: double
          minimum: 0
        lastUpdate:
          type: string
          format: date-time
          nullable: true
        stoppedSince:
          type: string
          format: date-time
          nullable: true
        currentTripId:
          type: string
          format: uuid
          nullable: true
        driverName:
          type: string
          nullable: true
        driverPhone:
          type: string
          nullable: true
        version:
          type: integer
          description: Discard a record with a lower version. status, routeId and
            routeIds can change within a version.
      required:
      - currentTripId
      - driverName
      - driverPhone
      - headingDeg
      - id
      - label
      - lastUpdate
      - lat
      - lng
      - mode
      - orgId
      - plate
      - routeId
      - routeIds
      - siteId
      - speedKmh
      - status
      - stoppedSince
      - version
    VehicleChange:
      oneOf:
      - $ref: '#/components/schemas/Vehicle'
      - $ref: '#/components/schemas/VehicleUpdate'
    VehicleRun:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        runId:
          type: string
          format: uuid
        runName:
          type: string
        routeId:
          type: string
          format: uuid
        serviceDate:
          type: string
          format: date
        plannedStartAt:
          type: string
          format: date-time
        plannedEndAt:
          type: string
          format: date-time
        state:
          enum:
          - upcoming
          - active
          - completed
          - cancelled
          - missed
          type: string
          x-spec-enum-id: e06c5476f7a911b4
        tripId:
          type: string
          format: uuid
          nullable: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/VehicleRunStop'
      required:
      - plannedEndAt
      - plannedStartAt
      - routeId
      - runId
      - runName
      - serviceDate
      - state
      - stops
      - tripId
    VehicleRunStop:
      type: object
      description: |-
        Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

        Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
        field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
      properties:
        stopId:
          type: string
          format: uuid
        stopIndex:
          type: integer
        plannedAt:
          type: string
          format: date-time
      required:
      - plannedAt
      - stopId
      - stopIndex
    VehicleUpdate:
      type: object
      description: The fields of a Vehicle that a position changes.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        status:
          enum:
          - moving
          - idle
          - offline
          type: string
          x-spec-enum-id: 931b42d0a11a1666
          readOnly: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        headingDeg:
          type: integer
          maximum: 359
          minimum: 0
        speedKmh:
          type: number
          format: double
          readOnly: true
        lastUpdate:
          type: string
          format: date-time
        stoppedSince:
          type: string
          format: date-time
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        currentTripId:
          type: string
          format: uuid
          nullable: true
      required:
      - currentTripId
      - headingDeg
      - id
      - lastUpdate
      - lat
      - lng
      - routeId
      - speedKmh
      - status
      - stoppedSince
      - version
  securitySchemes:
    ingestKey:
      type: http
      scheme: bearer
      description: A tracker key from the web console.
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

openapi: 3.1.0
info:
  title: Chorong API
  version: 1.0.0
paths:
  /appointments:
    get:
      operationId: listAppointments
      description: A guardian's own appointments, or those of a coordinator's clinic.
      parameters:
      - in: query
        name: filter
        schema:
          enum:
          - requests
          - upcoming
          - past
          type: string
          minLength: 1
        description: 'requests: status requested. upcoming: for a guardian, open appointments
          and declined ones whose time is still ahead; for a coordinator, confirmed
          and proposed ones. past: all others, latest first.'
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 20
          minimum: 1
          maximum: 500
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Part of the child's name, the note, or the guardian's e-mail
          or phone.
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAppointmentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: bookAppointment
      description: |-
        Request a slot.

        403 `region_not_supported`; 409 `slot_taken`, `completed_test_required` or
        `too_many_open_appointments`.
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}:
    get:
      operationId: getAppointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/accept:
    post:
      operationId: acceptProposal
      description: Accept the proposed time. 409 `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/cancel:
    post:
      operationId: cancelAppointment
      description: Cancel until 24 h before. 409 `cancellation_deadline_passed` or
        `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/confirm:
    post:
      operationId: confirmAppointment
      description: Confirm a request. 409 `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/decline:
    post:
      operationId: declineAppointment
      description: Decline a requested, proposed or confirmed appointment. 409 `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/photos:
    get:
      operationId: listSharedPhotos
      description: |-
        The eye-check photos shared with the clinic.

        Empty when the guardian shared none, they have expired, or the appointment was declined or
        cancelled.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSharedPhotoList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/photos/{photoId}:
    get:
      operationId: getSharedPhoto
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/propose:
    post:
      operationId: proposeTime
      description: Answer a request with another free slot. 409 `slot_taken` or `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/reject:
    post:
      operationId: rejectProposal
      description: Reject the proposed time, which cancels, also within 24 h. 409
        `invalid_transition`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: requestSignInCode
      description: Send a 6-digit code. The response is the same whether or not the
        account exists.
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
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issue new tokens. A 401 means that the session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshSessionRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: End this session, with its tokens and WebSockets.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchange a code for tokens. With `signUp`, an unknown address gets
        a new account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /children:
    get:
      operationId: listChildren
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - children
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChildList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createChild
      description: Add a child. A retry with the same `id` updates that child.
      tags:
      - children
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /children/{id}:
    get:
      operationId: getChild
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateChild
      description: |-
        Change a child. A new `cycleMonths` moves the due date and re-creates its reminders.

        A new `birthDate` scores the child's tests again, with the corrected age.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChildUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteChild
      description: Cancel the child's open appointments, then delete the child, tests
        and frames.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /children/{id}/analyze:
    post:
      operationId: analyzeCalibrationFrame
      description: Analyze a frame outside a test, for the distance calibration. It
        is not stored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AnalyzeFrameRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FrameAnalysis'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /children/{id}/tests:
    get:
      operationId: listChildTests
      description: List the child's completed tests, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - children
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisionTestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /clinics:
    get:
      operationId: listClinics
      description: |-
        Active eye clinics, nearest to the guardian's district first.

        403 `region_not_supported` outside Korea; 409 `district_required` with no district.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 20
          minimum: 1
          maximum: 500
      - in: query
        name: pediatric
        schema:
          type: boolean
        description: 'true: pediatric clinics. false: the other eye clinics. When
          omitted, a Refer result lists pediatric clinics, and anything else lists
          all.'
      - in: query
        name: testId
        schema:
          type: string
          format: uuid
        description: The result to find a clinic for.
      tags:
      - clinics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNearbyClinicList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /clinics/{clinicId}:
    get:
      operationId: getClinic
      description: An active clinic for a guardian in Korea, or a coordinator's own
        clinic.
      parameters:
      - in: path
        name: clinicId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /clinics/{clinicId}/slots:
    get:
      operationId: listFreeSlots
      description: 'The slots that can be booked or proposed, soonest first: free
        and at least 3 h away.'
      parameters:
      - in: path
        name: clinicId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A day in Asia/Seoul. When omitted, every future slot.
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - clinics
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSlotList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /coordinator/statistics:
    get:
      operationId: getCoordinatorStatistics
      tags:
      - coordinator
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoordinatorStatistics'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /districts:
    get:
      operationId: listDistricts
      description: Every district of Korea, in one page.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 500
          minimum: 1
          maximum: 500
      tags:
      - districts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDistrictList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: Report that the process is reachable. It uses neither PostgreSQL
        nor Redis.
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
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getUser
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateUser
      description: Change the user's settings. A new `timeZone` re-creates the due
        reminders.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/deletion:
    get:
      operationId: getDeletion
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: requestDeletion
      description: Cancel open appointments and schedule the account's deletion. Idempotent.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: exportAccount
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /reminders:
    get:
      operationId: listReminders
      description: List the guardian's future reminders, soonest first.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - reminders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReminderList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /slots:
    get:
      operationId: listSlots
      description: The clinic's free and taken slots, soonest first.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A day in Asia/Seoul. When omitted, every future slot.
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      tags:
      - slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScheduleSlotList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createSlot
      description: Add one slot. 409 `slot_overlap` when it overlaps another.
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSlotRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /slots/{slotId}:
    delete:
      operationId: deleteSlot
      description: Remove a free slot. 409 `slot_taken` when an appointment holds
        it.
      parameters:
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /slots/days:
    get:
      operationId: listSlotDays
      description: Slot counts of each day in Asia/Seoul that has a slot.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive; the range spans at most 186 days.
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          default: 1
          minimum: 1
          maximum: 10000
      - name: pageSize
        in: query
        required: false
        schema:
          type: integer
          default: 200
          minimum: 1
          maximum: 500
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSlotDayList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /slots/weekly-pattern:
    post:
      operationId: createWeeklySlots
      description: Add the slots of a weekly pattern. A retry adds none twice.
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeeklyPatternRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyPatternResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests:
    post:
      operationId: startTest
      description: Start a test and abandon the child's unfinished one. Idempotent
        on `id`.
      tags:
      - tests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartTestRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisionTest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}:
    get:
      operationId: getTest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisionTest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/abandon:
    post:
      operationId: abandonTest
      description: Abandon the test. Idempotent; a completed test is returned unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisionTest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/analyze:
    post:
      operationId: analyzeTestFrame
      description: Measure the IPD and detect the covered eye. The frame is not stored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AnalyzeFrameRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FrameAnalysis'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/complete:
    post:
      operationId: completeTest
      description: |-
        Score the stored trials. Idempotent.

        A test that the server abandoned can receive trials and be completed for 30 days.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisionTest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/frames:
    post:
      operationId: storeFrame
      description: |-
        Store a crop of the face for 30 days. Idempotent on `id`.

        Unless the upload shows exactly one face, only its analysis is stored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StoreFrameRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EyeCheckFrame'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/report:
    get:
      operationId: getTestReport
      description: Return the one-page PDF report of a completed test.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - ko
          type: string
          minLength: 1
        description: Defaults to the user's language.
      tags:
      - tests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /tests/{id}/trials:
    post:
      operationId: recordTrials
      description: Store one or more whole levels, in order. Levels that are already
        stored are skipped.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordTrialsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccountExport:
      type: object
      properties:
        exportedAt:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/User'
        consents:
          type: array
          items:
            $ref: '#/components/schemas/Consent'
        children:
          type: array
          items:
            $ref: '#/components/schemas/Child'
        tests:
          type: array
          items:
            $ref: '#/components/schemas/ExportedTest'
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        appointments:
          type: array
          items:
            type: object
            additionalProperties: {}
      required:
      - appointments
      - children
      - consents
      - exportedAt
      - reminders
      - tests
      - user
    AnalyzeFrameRequest:
      type: object
      properties:
        frame:
          type: string
          format: binary
          description: A JPEG of at most 8 MB and 16 megapixels.
        focalLengthPx:
          type: number
          format: double
          maximum: 10000
          minimum: 200
      required:
      - frame
    Answer:
      enum:
      - up
      - down
      - left
      - right
      - unsure
      type: string
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/AppointmentStatus'
          readOnly: true
        childId:
          type: string
          format: uuid
          readOnly: true
        testId:
          type: string
          format: uuid
          readOnly: true
        clinicId:
          type: string
          format: uuid
          readOnly: true
        slotId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
          description: Null once a freed slot has been deleted.
        child:
          allOf:
          - $ref: '#/components/schemas/AppointmentChild'
          readOnly: true
        test:
          allOf:
          - $ref: '#/components/schemas/VisionTest'
          readOnly: true
        clinic:
          allOf:
          - $ref: '#/components/schemas/Clinic'
          readOnly: true
        slot:
          allOf:
          - $ref: '#/components/schemas/AppointmentSlot'
          readOnly: true
        guardianContact:
          allOf:
          - $ref: '#/components/schemas/GuardianContact'
          readOnly: true
        note:
          type: string
          readOnly: true
        sharePhotos:
          type: boolean
          readOnly: true
        requestedStartsAt:
          type: string
          format: date-time
          readOnly: true
        proposedStartsAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        closureReason:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ClosureReason'
          - $ref: '#/components/schemas/Null'
        declineReason:
          type:
          - string
          - 'null'
          readOnly: true
          description: The clinic's text, when closureReason is clinicDeclined.
        cancellationDeadline:
          type: string
          format: date-time
          readOnly: true
          description: The last instant at which the guardian can cancel.
        responseDeadline:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          description: When an unanswered request or proposal expires.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - cancellationDeadline
      - child
      - childId
      - clinic
      - clinicId
      - closureReason
      - createdAt
      - declineReason
      - guardianContact
      - id
      - note
      - proposedStartsAt
      - requestedStartsAt
      - responseDeadline
      - sharePhotos
      - slot
      - slotId
      - status
      - test
      - testId
      - updatedAt
    AppointmentChild:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        birthDate:
          type: string
          format: date
          readOnly: true
        sex:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        wearsGlasses:
          type: boolean
          readOnly: true
      required:
      - birthDate
      - id
      - name
      - sex
      - wearsGlasses
    AppointmentSlot:
      type: object
      description: 'The current time of the appointment: the proposed one, once the
        clinic has proposed.'
      properties:
        startsAt:
          type: string
          format: date-time
          readOnly: true
        durationMin:
          type: integer
          readOnly: true
      required:
      - durationMin
      - startsAt
    AppointmentStatus:
      enum:
      - requested
      - confirmed
      - proposed
      - declined
      - cancelled
      - completed
      type: string
    BookingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client; a retry returns the original.
        childId:
          type: string
          format: uuid
        testId:
          type: string
          format: uuid
          description: Defaults to the child's latest completed test.
        slotId:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 200
        contactPhone:
          oneOf:
          - type: string
            pattern: ^(\+?[0-9][0-9 -]{6,18})?$
          - type: string
            maxLength: 0
        sharePhotos:
          type: boolean
      required:
      - childId
      - id
      - slotId
    BoundingBox:
      type: object
      description: In pixels of the upright uploaded image.
      properties:
        x:
          type: integer
        y:
          type: integer
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - width
      - x
      - y
    Child:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        guardianId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        birthDate:
          type: string
          format: date
          readOnly: true
        sex:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        wearsGlasses:
          type: boolean
          readOnly: true
        cycleMonths:
          allOf:
          - $ref: '#/components/schemas/CycleMonths'
          readOnly: true
        nextDueDate:
          type: string
          format: date
          readOnly: true
        latestCompletedTest:
          oneOf:
          - $ref: '#/components/schemas/VisionTest'
          - type: 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - birthDate
      - createdAt
      - cycleMonths
      - guardianId
      - id
      - latestCompletedTest
      - name
      - nextDueDate
      - sex
      - wearsGlasses
    ChildCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        birthDate:
          type: string
          format: date
        sex:
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        wearsGlasses:
          type: boolean
        cycleMonths:
          $ref: '#/components/schemas/CycleMonths'
        id:
          type: string
          format: uuid
      required:
      - birthDate
      - name
      - wearsGlasses
    Clinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/District'
          readOnly: true
        address:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
          description: Empty when the clinic publishes no number.
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        specialties:
          type: array
          items:
            $ref: '#/components/schemas/Specialty'
          readOnly: true
        pediatric:
          type: boolean
          readOnly: true
          description: Listed first to families whose result is Refer.
        active:
          type: boolean
          readOnly: true
          description: An inactive clinic is not listed and takes no new bookings.
      required:
      - active
      - address
      - district
      - id
      - lat
      - lng
      - name
      - pediatric
      - phone
      - specialties
    ClosureReason:
      enum:
      - clinicDeclined
      - requestExpired
      - proposalExpired
      - guardianCancelled
      - proposalRejected
      - dataDeleted
      type: string
    Consent:
      type: object
      properties:
        kind:
          allOf:
          - $ref: '#/components/schemas/ConsentKind'
          readOnly: true
        textVersion:
          type: string
          readOnly: true
        grantedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - grantedAt
      - kind
      - textVersion
    ConsentKind:
      enum:
      - personalData
      - healthData
      type: string
    ConsentsRequest:
      type: object
      properties:
        personalData:
          type: boolean
        healthData:
          type: boolean
      required:
      - healthData
      - personalData
    CoordinatorStatistics:
      type: object
      properties:
        toAnswerCount:
          type: integer
        todayCount:
          type: integer
          description: Confirmed and completed appointments of today in Asia/Seoul.
        openSlotCount:
          type: integer
          description: Slots that families can book now.
      required:
      - openSlotCount
      - toAnswerCount
      - todayCount
    CycleMonths:
      enum:
      - 3
      - 6
      - 12
      type: integer
    DeclineRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - reason
    Deletion:
      type: object
      description: Both fields are null when no deletion has been requested.
      properties:
        status:
          oneOf:
          - $ref: '#/components/schemas/DeletionStatus'
          - $ref: '#/components/schemas/Null'
        requestedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - requestedAt
      - status
    DeletionStatus:
      enum:
      - pending
      - done
      type: string
    Direction:
      enum:
      - up
      - down
      - left
      - right
      type: string
    DistanceMethod:
      enum:
      - formula
      - calibrated
      type: string
    District:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        provinceKo:
          type: string
          readOnly: true
          title: Province
        provinceEn:
          type: string
          readOnly: true
        nameKo:
          type: string
          readOnly: true
        nameEn:
          type: string
          readOnly: true
      required:
      - code
      - nameEn
      - nameKo
      - provinceEn
      - provinceKo
    ExportedFrame:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        testId:
          type: string
          format: uuid
          readOnly: true
        eye:
          allOf:
          - $ref: '#/components/schemas/Eye'
          readOnly: true
        faceFound:
          type: boolean
          readOnly: true
        eyeCovered:
          allOf:
          - $ref: '#/components/schemas/EyeCovered'
          readOnly: true
        capturedAt:
          type: string
          format: date-time
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        jpegBase64:
          type:
          - string
          - 'null'
          readOnly: true
      required:
      - capturedAt
      - expiresAt
      - eye
      - eyeCovered
      - faceFound
      - id
      - jpegBase64
      - testId
    ExportedTest:
      type: object
      description: A test. Its result fields are null or empty until it is completed.
        0.05 means "<0.1".
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        childId:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/VisionTestStatus'
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        finishedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        withGlasses:
          type: boolean
          readOnly: true
        ageYears:
          type: integer
          readOnly: true
        rightAcuity:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        leftAcuity:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        outcome:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Outcome'
          - $ref: '#/components/schemas/Null'
        outcomeReasons:
          type: array
          items:
            $ref: '#/components/schemas/OutcomeReason'
          readOnly: true
          description: Refer has `*Low` or `gap`, Recheck has `*Borderline`, Normal
            has none.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/WarningKind'
          readOnly: true
        warning:
          readOnly: true
          description: '`drop` outranks `gap`.'
          oneOf:
          - $ref: '#/components/schemas/PrimaryWarning'
          - $ref: '#/components/schemas/Null'
        droppedEyes:
          type: array
          items:
            $ref: '#/components/schemas/Eye'
          readOnly: true
        previousTest:
          oneOf:
          - $ref: '#/components/schemas/PreviousTest'
          - type: 'null'
          readOnly: true
        referralThreshold:
          type: number
          format: double
          readOnly: true
          description: An acuity at or below this value is referred at `ageYears`.
        minDistanceM:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        maxDistanceM:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        rightLevels:
          type: array
          items:
            $ref: '#/components/schemas/LevelResult'
          readOnly: true
        leftLevels:
          type: array
          items:
            $ref: '#/components/schemas/LevelResult'
          readOnly: true
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
          readOnly: true
        distanceMethod:
          allOf:
          - $ref: '#/components/schemas/DistanceMethod'
          readOnly: true
        screenMethod:
          allOf:
          - $ref: '#/components/schemas/ScreenMethod'
          readOnly: true
        nextDueDate:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
        trials:
          type: array
          items:
            $ref: '#/components/schemas/Trial'
          readOnly: true
        frames:
          type: array
          items:
            $ref: '#/components/schemas/ExportedFrame'
          readOnly: true
      required:
      - ageYears
      - childId
      - distanceMethod
      - droppedEyes
      - finishedAt
      - frames
      - id
      - leftAcuity
      - leftLevels
      - maxDistanceM
      - minDistanceM
      - nextDueDate
      - outcome
      - outcomeReasons
      - previousTest
      - referralThreshold
      - rightAcuity
      - rightLevels
      - screenMethod
      - startedAt
      - status
      - symptoms
      - trials
      - warning
      - warnings
      - withGlasses
    Eye:
      enum:
      - R
      - L
      type: string
    EyeCheckFrame:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        testId:
          type: string
          format: uuid
          readOnly: true
        eye:
          allOf:
          - $ref: '#/components/schemas/Eye'
          readOnly: true
        faceFound:
          type: boolean
          readOnly: true
        eyeCovered:
          allOf:
          - $ref: '#/components/schemas/EyeCovered'
          readOnly: true
        capturedAt:
          type: string
          format: date-time
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - capturedAt
      - expiresAt
      - eye
      - eyeCovered
      - faceFound
      - id
      - testId
    EyeCovered:
      enum:
      - R
      - L
      - none
      - unclear
      type: string
    FrameAnalysis:
      type: object
      properties:
        faceFound:
          type: boolean
        ipdPx:
          type:
          - number
          - 'null'
          format: double
        eyeCovered:
          allOf:
          - $ref: '#/components/schemas/EyeCovered'
          description: The child's anatomical side, in an unmirrored frame.
        faceBoundingBox:
          oneOf:
          - $ref: '#/components/schemas/BoundingBox'
          - type: 'null'
        faceCount:
          type: integer
        isUnderexposed:
          type: boolean
      required:
      - eyeCovered
      - faceBoundingBox
      - faceCount
      - faceFound
      - ipdPx
      - isUnderexposed
    GuardianContact:
      type: object
      properties:
        email:
          type: string
          format: email
          readOnly: true
        phone:
          type: string
          readOnly: true
          description: Empty when the guardian gave none.
      required:
      - email
      - phone
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Language:
      enum:
      - en
      - ko
      type: string
    LevelResult:
      type: object
      properties:
        level:
          type: number
          format: double
        correctCount:
          type: integer
          description: Out of 5; 3 or more passes the level.
      required:
      - correctCount
      - level
    NearbyClinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/District'
          readOnly: true
        address:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        specialties:
          type: array
          items:
            $ref: '#/components/schemas/Specialty'
          readOnly: true
        pediatric:
          type: boolean
          readOnly: true
          description: Listed first to families whose result is Refer.
        active:
          type: boolean
          readOnly: true
          description: An inactive clinic is not listed and takes no new bookings.
        distanceKm:
          type: number
          format: double
          readOnly: true
          description: Straight-line distance from the centre of the guardian's district.
        nextSlots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
          readOnly: true
      required:
      - active
      - address
      - distanceKm
      - district
      - id
      - lat
      - lng
      - name
      - nextSlots
      - pediatric
      - phone
      - specialties
    NewSlotRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client; a retry returns the original.
        startsAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 240
          minimum: 5
      required:
      - durationMin
      - startsAt
    'Null':
      type: 'null'
    Outcome:
      enum:
      - normal
      - recheck
      - refer
      type: string
    OutcomeReason:
      enum:
      - rightEyeLow
      - leftEyeLow
      - gap
      - rightEyeBorderline
      - leftEyeBorderline
      type: string
    PaginatedAppointmentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedChildList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Child'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedDistrictList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/District'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedNearbyClinicList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyClinic'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedReminderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedScheduleSlotList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleSlot'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedSharedPhotoList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SharedPhoto'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedSlotDayList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SlotDay'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedSlotList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PaginatedVisionTestList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisionTest'
        next:
          type:
          - string
          - 'null'
          description: Path of the next page.
      required:
      - results
      - next
    PatchedChildUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        birthDate:
          type: string
          format: date
        sex:
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        wearsGlasses:
          type: boolean
        cycleMonths:
          $ref: '#/components/schemas/CycleMonths'
    PatchedUserUpdateRequest:
      type: object
      properties:
        region:
          $ref: '#/components/schemas/Region'
        district:
          type:
          - string
          - 'null'
          minLength: 1
          description: A district code.
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          minLength: 1
        pushToken:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 512
    PreviousTest:
      type: object
      description: The latest earlier test with the same `withGlasses`, which `drop`
        compares with.
      properties:
        finishedAt:
          type: string
          format: date-time
        rightAcuity:
          type: number
          format: double
        leftAcuity:
          type: number
          format: double
      required:
      - finishedAt
      - leftAcuity
      - rightAcuity
    PrimaryWarning:
      enum:
      - none
      - drop
      - gap
      type: string
    ProposalRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
      required:
      - slotId
    RecordTrialsRequest:
      type: object
      properties:
        trials:
          type: array
          items:
            $ref: '#/components/schemas/TrialInputRequest'
          maxItems: 100
          minItems: 5
      required:
      - trials
    RefreshSessionRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Region:
      enum:
      - KR
      - other
      type: string
    Reminder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        childId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ReminderKind'
          readOnly: true
        sendAt:
          type: string
          format: date-time
          readOnly: true
        sent:
          type: boolean
          description: Whether `send_at` has passed. The phone shows the notification
            and reports nothing.
          readOnly: true
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
      required:
      - appointmentId
      - childId
      - id
      - kind
      - sendAt
      - sent
    ReminderKind:
      enum:
      - due7d
      - due0d
      - appt24h
      type: string
    Role:
      enum:
      - guardian
      - coordinator
      type: string
    ScheduleSlot:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clinicId:
          type: string
          format: uuid
          readOnly: true
        startsAt:
          type: string
          format: date-time
          readOnly: true
        durationMin:
          type: integer
          readOnly: true
        taken:
          type: boolean
          readOnly: true
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
          description: The appointment that holds a taken slot.
      required:
      - appointmentId
      - clinicId
      - durationMin
      - id
      - startsAt
      - taken
    ScreenMethod:
      enum:
      - device
      - calibrated
      type: string
    SessionTokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - accessToken
      - refreshToken
      - role
    Sex:
      enum:
      - female
      - male
      type: string
    SharedPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        eye:
          allOf:
          - $ref: '#/components/schemas/Eye'
          readOnly: true
        capturedAt:
          type: string
          format: date-time
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - capturedAt
      - expiresAt
      - eye
      - id
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          pattern: ^[A-Za-z0-9._+'-]+@[A-Za-z0-9.-]+$
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
    SignUpRequest:
      type: object
      properties:
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          type: string
          minLength: 1
        language:
          $ref: '#/components/schemas/Language'
        consents:
          $ref: '#/components/schemas/ConsentsRequest'
      required:
      - consents
      - language
      - region
      - timeZone
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clinicId:
          type: string
          format: uuid
          readOnly: true
        startsAt:
          type: string
          format: date-time
          readOnly: true
        durationMin:
          type: integer
          readOnly: true
        taken:
          type: boolean
          readOnly: true
      required:
      - clinicId
      - durationMin
      - id
      - startsAt
      - taken
    SlotDay:
      type: object
      properties:
        date:
          type: string
          format: date
        freeCount:
          type: integer
        takenCount:
          type: integer
      required:
      - date
      - freeCount
      - takenCount
    Specialty:
      enum:
      - general
      - strabismus
      - amblyopia
      - myopiaControl
      - retina
      - cornea
      - glaucoma
      - oculoplastics
      type: string
    StartTestRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        withGlasses:
          type: boolean
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
        distanceMethod:
          $ref: '#/components/schemas/DistanceMethod'
        screenMethod:
          $ref: '#/components/schemas/ScreenMethod'
      required:
      - childId
      - withGlasses
    StoreFrameRequest:
      type: object
      properties:
        frame:
          type: string
          format: binary
          description: A JPEG of at most 8 MB and 16 megapixels.
        focalLengthPx:
          type: number
          format: double
          maximum: 10000
          minimum: 200
        id:
          type: string
          format: uuid
        eye:
          allOf:
          - $ref: '#/components/schemas/Eye'
          description: The eye under test.
        capturedAt:
          type: string
          format: date-time
      required:
      - capturedAt
      - eye
      - frame
    Symptom:
      enum:
      - eyeTurn
      - whitePupil
      - squinting
      - headTilt
      type: string
    TimeRangeRequest:
      type: object
      properties:
        startTime:
          type: string
          format: time
          description: HH:MM
        endTime:
          type: string
          format: time
          description: HH:MM
      required:
      - endTime
      - startTime
    Trial:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        testId:
          type: string
          format: uuid
          readOnly: true
        eye:
          allOf:
          - $ref: '#/components/schemas/Eye'
          readOnly: true
        level:
          type: number
          format: double
          readOnly: true
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        answer:
          allOf:
          - $ref: '#/components/schemas/Answer'
          readOnly: true
        correct:
          type: boolean
          readOnly: true
        distanceM:
          type: number
          format: double
          readOnly: true
      required:
      - answer
      - correct
      - direction
      - distanceM
      - eye
      - id
      - level
      - testId
    TrialInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eye:
          $ref: '#/components/schemas/Eye'
        level:
          type: number
          format: double
          maximum: 1.0
          minimum: 0.1
        direction:
          $ref: '#/components/schemas/Direction'
        answer:
          $ref: '#/components/schemas/Answer'
        distanceM:
          type: number
          format: double
          maximum: 30
          minimum: 0.1
      required:
      - answer
      - direction
      - distanceM
      - eye
      - id
      - level
    User:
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
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        region:
          allOf:
          - $ref: '#/components/schemas/Region'
          readOnly: true
        district:
          oneOf:
          - $ref: '#/components/schemas/District'
          - type: 'null'
          readOnly: true
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          readOnly: true
        timeZone:
          type: string
          readOnly: true
        pushToken:
          type:
          - string
          - 'null'
          readOnly: true
        clinicId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
        clinic:
          oneOf:
          - $ref: '#/components/schemas/UserClinic'
          - type: 'null'
          readOnly: true
        deletionStatus:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/DeletionStatus'
          - $ref: '#/components/schemas/Null'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - clinic
      - clinicId
      - createdAt
      - deletionStatus
      - district
      - email
      - id
      - language
      - pushToken
      - region
      - role
      - timeZone
    UserClinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          pattern: ^[A-Za-z0-9._+'-]+@[A-Za-z0-9.-]+$
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        signUp:
          $ref: '#/components/schemas/SignUpRequest'
      required:
      - code
      - email
    VisionTest:
      type: object
      description: A test. Its result fields are null or empty until it is completed.
        0.05 means "<0.1".
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        childId:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/VisionTestStatus'
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        finishedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        withGlasses:
          type: boolean
          readOnly: true
        ageYears:
          type: integer
          readOnly: true
        rightAcuity:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        leftAcuity:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        outcome:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Outcome'
          - $ref: '#/components/schemas/Null'
        outcomeReasons:
          type: array
          items:
            $ref: '#/components/schemas/OutcomeReason'
          readOnly: true
          description: Refer has `*Low` or `gap`, Recheck has `*Borderline`, Normal
            has none.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/WarningKind'
          readOnly: true
        warning:
          readOnly: true
          description: '`drop` outranks `gap`.'
          oneOf:
          - $ref: '#/components/schemas/PrimaryWarning'
          - $ref: '#/components/schemas/Null'
        droppedEyes:
          type: array
          items:
            $ref: '#/components/schemas/Eye'
          readOnly: true
        previousTest:
          oneOf:
          - $ref: '#/components/schemas/PreviousTest'
          - type: 'null'
          readOnly: true
        referralThreshold:
          type: number
          format: double
          readOnly: true
          description: An acuity at or below this value is referred at `ageYears`.
        minDistanceM:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        maxDistanceM:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        rightLevels:
          type: array
          items:
            $ref: '#/components/schemas/LevelResult'
          readOnly: true
        leftLevels:
          type: array
          items:
            $ref: '#/components/schemas/LevelResult'
          readOnly: true
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
          readOnly: true
        distanceMethod:
          allOf:
          - $ref: '#/components/schemas/DistanceMethod'
          readOnly: true
        screenMethod:
          allOf:
          - $ref: '#/components/schemas/ScreenMethod'
          readOnly: true
        nextDueDate:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
      required:
      - ageYears
      - childId
      - distanceMethod
      - droppedEyes
      - finishedAt
      - id
      - leftAcuity
      - leftLevels
      - maxDistanceM
      - minDistanceM
      - nextDueDate
      - outcome
      - outcomeReasons
      - previousTest
      - referralThreshold
      - rightAcuity
      - rightLevels
      - screenMethod
      - startedAt
      - status
      - symptoms
      - warning
      - warnings
      - withGlasses
    VisionTestStatus:
      enum:
      - inProgress
      - completed
      - abandoned
      type: string
    WarningKind:
      enum:
      - drop
      - gap
      type: string
    WeeklyPatternRequest:
      type: object
      description: Back-to-back slots within each time range. Dates and times are
        in Asia/Seoul.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive; the range spans at most 186 days.
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO 8601: Monday is 1 and Sunday is 7.'
          maxItems: 7
          minItems: 1
        timeRanges:
          type: array
          items:
            $ref: '#/components/schemas/TimeRangeRequest'
          maxItems: 6
          minItems: 1
        durationMin:
          type: integer
          maximum: 240
          minimum: 5
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 186
      required:
      - durationMin
      - endDate
      - startDate
      - timeRanges
      - weekdays
    WeeklyPatternResult:
      type: object
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
          description: Slots left out because they are in the past or overlap another.
      required:
      - createdCount
      - skippedCount
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: Technical English, not for display.
        fields:
          type: object
          description: Keyed by field path, such as `name` or `trials.3.level`.
          additionalProperties:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - detail
    ErrorCode:
      type: string
      enum:
      - validation_error
      - bad_request
      - request_too_large
      - not_authenticated
      - permission_denied
      - deletion_pending
      - not_found
      - id_conflict
      - rate_limited
      - server_error
      - service_unavailable
      - code_invalid
      - code_expired
      - code_attempts_exceeded
      - account_not_found
      - account_disabled
      - mail_unavailable
      - age_not_eligible
      - test_not_in_progress
      - test_not_completed
      - trials_incomplete
      - frame_too_large
      - frame_not_jpeg
      - frame_corrupt
      - frame_limit_reached
      - analyzer_overloaded
      - analyzer_failed
      - storage_unavailable
      - region_not_supported
      - district_required
      - completed_test_required
      - too_many_open_appointments
      - slot_taken
      - slot_overlap
      - invalid_transition
      - cancellation_deadline_passed
    FieldError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/FieldErrorCode'
        detail:
          type: string
      required:
      - code
      - detail
    FieldErrorCode:
      type: string
      enum:
      - invalid
      - required
      - 'null'
      - blank
      - invalid_choice
      - does_not_exist
      - min_length
      - max_length
      - min_value
      - max_value
      - future_date
      - consent_required
      - out_of_sequence
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

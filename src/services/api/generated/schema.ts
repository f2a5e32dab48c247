// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

import type { UploadPart } from "../../device/camera";

export interface paths {
    "/appointments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A guardian's own appointments, or those of a coordinator's clinic. */
        get: operations["listAppointments"];
        put?: never;
        /**
         * @description Request a slot.
         *
         *     403 `region_not_supported`; 409 `slot_taken`, `completed_test_required` or
         *     `too_many_open_appointments`.
         */
        post: operations["bookAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAppointment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Accept the proposed time. 409 `invalid_transition`. */
        post: operations["acceptProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Cancel until 24 h before. 409 `cancellation_deadline_passed` or `invalid_transition`. */
        post: operations["cancelAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Confirm a request. 409 `invalid_transition`. */
        post: operations["confirmAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Decline a requested, proposed or confirmed appointment. 409 `invalid_transition`. */
        post: operations["declineAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description The eye-check photos shared with the clinic.
         *
         *     Empty when the guardian shared none, they have expired, or the appointment was declined or
         *     cancelled.
         */
        get: operations["listSharedPhotos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSharedPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/propose": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Answer a request with another free slot. 409 `slot_taken` or `invalid_transition`. */
        post: operations["proposeTime"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointmentId}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reject the proposed time, which cancels, also within 24 h. 409 `invalid_transition`. */
        post: operations["rejectProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Send a 6-digit code. The response is the same whether or not the account exists. */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Issue new tokens. A 401 means that the session has ended. */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description End this session, with its tokens and WebSockets. */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchange a code for tokens. With `signUp`, an unknown address gets a new account. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChildren"];
        put?: never;
        /** @description Add a child. A retry with the same `id` updates that child. */
        post: operations["createChild"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getChild"];
        put?: never;
        post?: never;
        /** @description Cancel the child's open appointments, then delete the child, tests and frames. */
        delete: operations["deleteChild"];
        options?: never;
        head?: never;
        /**
         * @description Change a child. A new `cycleMonths` moves the due date and re-creates its reminders.
         *
         *     A new `birthDate` scores the child's tests again, with the corrected age.
         */
        patch: operations["updateChild"];
        trace?: never;
    };
    "/children/{id}/analyze": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Analyze a frame outside a test, for the distance calibration. It is not stored. */
        post: operations["analyzeCalibrationFrame"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{id}/tests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the child's completed tests, newest first. */
        get: operations["listChildTests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clinics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description Active eye clinics, nearest to the guardian's district first.
         *
         *     403 `region_not_supported` outside Korea; 409 `district_required` with no district.
         */
        get: operations["listClinics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clinics/{clinicId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description An active clinic for a guardian in Korea, or a coordinator's own clinic. */
        get: operations["getClinic"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clinics/{clinicId}/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The slots that can be booked or proposed, soonest first: free and at least 3 h away. */
        get: operations["listFreeSlots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coordinator/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCoordinatorStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/districts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Every district of Korea, in one page. */
        get: operations["listDistricts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Report that the process is reachable. It uses neither PostgreSQL nor Redis. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Change the user's settings. A new `timeZone` re-creates the due reminders. */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDeletion"];
        put?: never;
        /** @description Cancel open appointments and schedule the account's deletion. Idempotent. */
        post: operations["requestDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the guardian's future reminders, soonest first. */
        get: operations["listReminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The clinic's free and taken slots, soonest first. */
        get: operations["listSlots"];
        put?: never;
        /** @description Add one slot. 409 `slot_overlap` when it overlaps another. */
        post: operations["createSlot"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/{slotId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Remove a free slot. 409 `slot_taken` when an appointment holds it. */
        delete: operations["deleteSlot"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Slot counts of each day in Asia/Seoul that has a slot. */
        get: operations["listSlotDays"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/weekly-pattern": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Add the slots of a weekly pattern. A retry adds none twice. */
        post: operations["createWeeklySlots"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Start a test and abandon the child's unfinished one. Idempotent on `id`. */
        post: operations["startTest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/abandon": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Abandon the test. Idempotent; a completed test is returned unchanged. */
        post: operations["abandonTest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/analyze": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Measure the IPD and detect the covered eye. The frame is not stored. */
        post: operations["analyzeTestFrame"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Score the stored trials. Idempotent.
         *
         *     A test that the server abandoned can receive trials and be completed for 30 days.
         */
        post: operations["completeTest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/frames": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Store a crop of the face for 30 days. Idempotent on `id`.
         *
         *     Unless the upload shows exactly one face, only its analysis is stored.
         */
        post: operations["storeFrame"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Return the one-page PDF report of a completed test. */
        get: operations["getTestReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tests/{id}/trials": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Store one or more whole levels, in order. Levels that are already stored are skipped. */
        post: operations["recordTrials"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AccountExport: {
            /** Format: date-time */
            exportedAt: string;
            user: components["schemas"]["User"];
            consents: components["schemas"]["Consent"][];
            children: components["schemas"]["Child"][];
            tests: components["schemas"]["ExportedTest"][];
            reminders: components["schemas"]["Reminder"][];
            appointments: {
                [key: string]: unknown;
            }[];
        };
        AnalyzeFrameRequest: {
            /**
             * Format: binary
             * @description A JPEG of at most 8 MB and 16 megapixels.
             */
            frame: UploadPart;
            /** Format: double */
            focalLengthPx?: number;
        };
        /** @enum {string} */
        Answer: "up" | "down" | "left" | "right" | "unsure";
        Appointment: {
            /** Format: uuid */
            readonly id: string;
            readonly status: components["schemas"]["AppointmentStatus"];
            /** Format: uuid */
            readonly childId: string;
            /** Format: uuid */
            readonly testId: string;
            /** Format: uuid */
            readonly clinicId: string;
            /**
             * Format: uuid
             * @description Null once a freed slot has been deleted.
             */
            readonly slotId: string | null;
            readonly child: components["schemas"]["AppointmentChild"];
            readonly test: components["schemas"]["VisionTest"];
            readonly clinic: components["schemas"]["Clinic"];
            readonly slot: components["schemas"]["AppointmentSlot"];
            readonly guardianContact: components["schemas"]["GuardianContact"];
            readonly note: string;
            readonly sharePhotos: boolean;
            /** Format: date-time */
            readonly requestedStartsAt: string;
            /** Format: date-time */
            readonly proposedStartsAt: string | null;
            readonly closureReason: components["schemas"]["ClosureReason"] | components["schemas"]["Null"];
            /** @description The clinic's text, when closureReason is clinicDeclined. */
            readonly declineReason: string | null;
            /**
             * Format: date-time
             * @description The last instant at which the guardian can cancel.
             */
            readonly cancellationDeadline: string;
            /**
             * Format: date-time
             * @description When an unanswered request or proposal expires.
             */
            readonly responseDeadline: string | null;
            /** Format: date-time */
            readonly createdAt: string;
            /** Format: date-time */
            readonly updatedAt: string;
        };
        AppointmentChild: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
            /** Format: date */
            readonly birthDate: string;
            readonly sex: components["schemas"]["Sex"] | components["schemas"]["Null"];
            readonly wearsGlasses: boolean;
        };
        /** @description The current time of the appointment: the proposed one, once the clinic has proposed. */
        AppointmentSlot: {
            /** Format: date-time */
            readonly startsAt: string;
            readonly durationMin: number;
        };
        /** @enum {string} */
        AppointmentStatus: "requested" | "confirmed" | "proposed" | "declined" | "cancelled" | "completed";
        BookingRequest: {
            /**
             * Format: uuid
             * @description Chosen by the client; a retry returns the original.
             */
            id: string;
            /** Format: uuid */
            childId: string;
            /**
             * Format: uuid
             * @description Defaults to the child's latest completed test.
             */
            testId?: string;
            /** Format: uuid */
            slotId: string;
            note?: string;
            contactPhone?: string;
            sharePhotos?: boolean;
        };
        /** @description In pixels of the upright uploaded image. */
        BoundingBox: {
            x: number;
            y: number;
            width: number;
            height: number;
        };
        Child: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly guardianId: string;
            readonly name: string;
            /** Format: date */
            readonly birthDate: string;
            readonly sex: components["schemas"]["Sex"] | components["schemas"]["Null"];
            readonly wearsGlasses: boolean;
            readonly cycleMonths: components["schemas"]["CycleMonths"];
            /** Format: date */
            readonly nextDueDate: string;
            readonly latestCompletedTest: components["schemas"]["VisionTest"] | null;
            /** Format: date-time */
            readonly createdAt: string;
        };
        ChildCreateRequest: {
            name: string;
            /** Format: date */
            birthDate: string;
            sex?: components["schemas"]["Sex"] | components["schemas"]["Null"];
            wearsGlasses: boolean;
            cycleMonths?: components["schemas"]["CycleMonths"];
            /** Format: uuid */
            id?: string;
        };
        Clinic: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
            readonly district: components["schemas"]["District"];
            readonly address: string;
            /** @description Empty when the clinic publishes no number. */
            readonly phone: string;
            /** Format: double */
            readonly lat: number;
            /** Format: double */
            readonly lng: number;
            readonly specialties: components["schemas"]["Specialty"][];
            /** @description Listed first to families whose result is Refer. */
            readonly pediatric: boolean;
            /** @description An inactive clinic is not listed and takes no new bookings. */
            readonly active: boolean;
        };
        /** @enum {string} */
        ClosureReason: "clinicDeclined" | "requestExpired" | "proposalExpired" | "guardianCancelled" | "proposalRejected" | "dataDeleted";
        Consent: {
            readonly kind: components["schemas"]["ConsentKind"];
            readonly textVersion: string;
            /** Format: date-time */
            readonly grantedAt: string;
        };
        /** @enum {string} */
        ConsentKind: "personalData" | "healthData";
        ConsentsRequest: {
            personalData: boolean;
            healthData: boolean;
        };
        CoordinatorStatistics: {
            toAnswerCount: number;
            /** @description Confirmed and completed appointments of today in Asia/Seoul. */
            todayCount: number;
            /** @description Slots that families can book now. */
            openSlotCount: number;
        };
        /** @enum {integer} */
        CycleMonths: 3 | 6 | 12;
        DeclineRequest: {
            reason: string;
        };
        /** @description Both fields are null when no deletion has been requested. */
        Deletion: {
            status: components["schemas"]["DeletionStatus"] | components["schemas"]["Null"];
            /** Format: date-time */
            requestedAt: string | null;
        };
        /** @enum {string} */
        DeletionStatus: "pending" | "done";
        /** @enum {string} */
        Direction: "up" | "down" | "left" | "right";
        /** @enum {string} */
        DistanceMethod: "formula" | "calibrated";
        District: {
            readonly code: string;
            /** Province */
            readonly provinceKo: string;
            readonly provinceEn: string;
            readonly nameKo: string;
            readonly nameEn: string;
        };
        ExportedFrame: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly testId: string;
            readonly eye: components["schemas"]["Eye"];
            readonly faceFound: boolean;
            readonly eyeCovered: components["schemas"]["EyeCovered"];
            /** Format: date-time */
            readonly capturedAt: string;
            /** Format: date-time */
            readonly expiresAt: string;
            readonly jpegBase64: string | null;
        };
        /** @description A test. Its result fields are null or empty until it is completed. 0.05 means "<0.1". */
        ExportedTest: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly childId: string;
            readonly status: components["schemas"]["VisionTestStatus"];
            /** Format: date-time */
            readonly startedAt: string;
            /** Format: date-time */
            readonly finishedAt: string | null;
            readonly withGlasses: boolean;
            readonly ageYears: number;
            /** Format: double */
            readonly rightAcuity: number | null;
            /** Format: double */
            readonly leftAcuity: number | null;
            readonly outcome: components["schemas"]["Outcome"] | components["schemas"]["Null"];
            /** @description Refer has `*Low` or `gap`, Recheck has `*Borderline`, Normal has none. */
            readonly outcomeReasons: components["schemas"]["OutcomeReason"][];
            readonly warnings: components["schemas"]["WarningKind"][];
            /** @description `drop` outranks `gap`. */
            readonly warning: components["schemas"]["PrimaryWarning"] | components["schemas"]["Null"];
            readonly droppedEyes: components["schemas"]["Eye"][];
            readonly previousTest: components["schemas"]["PreviousTest"] | null;
            /**
             * Format: double
             * @description An acuity at or below this value is referred at `ageYears`.
             */
            readonly referralThreshold: number;
            /** Format: double */
            readonly minDistanceM: number | null;
            /** Format: double */
            readonly maxDistanceM: number | null;
            readonly rightLevels: components["schemas"]["LevelResult"][];
            readonly leftLevels: components["schemas"]["LevelResult"][];
            readonly symptoms: components["schemas"]["Symptom"][];
            readonly distanceMethod: components["schemas"]["DistanceMethod"];
            readonly screenMethod: components["schemas"]["ScreenMethod"];
            /** Format: date */
            readonly nextDueDate: string | null;
            readonly trials: components["schemas"]["Trial"][];
            readonly frames: components["schemas"]["ExportedFrame"][];
        };
        /** @enum {string} */
        Eye: "R" | "L";
        EyeCheckFrame: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly testId: string;
            readonly eye: components["schemas"]["Eye"];
            readonly faceFound: boolean;
            readonly eyeCovered: components["schemas"]["EyeCovered"];
            /** Format: date-time */
            readonly capturedAt: string;
            /** Format: date-time */
            readonly expiresAt: string;
        };
        /** @enum {string} */
        EyeCovered: "R" | "L" | "none" | "unclear";
        FrameAnalysis: {
            faceFound: boolean;
            /** Format: double */
            ipdPx: number | null;
            /** @description The child's anatomical side, in an unmirrored frame. */
            eyeCovered: components["schemas"]["EyeCovered"];
            faceBoundingBox: components["schemas"]["BoundingBox"] | null;
            faceCount: number;
            isUnderexposed: boolean;
        };
        GuardianContact: {
            /** Format: email */
            readonly email: string;
            /** @description Empty when the guardian gave none. */
            readonly phone: string;
        };
        Health: {
            status: string;
        };
        /** @enum {string} */
        Language: "en" | "ko";
        LevelResult: {
            /** Format: double */
            level: number;
            /** @description Out of 5; 3 or more passes the level. */
            correctCount: number;
        };
        NearbyClinic: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
            readonly district: components["schemas"]["District"];
            readonly address: string;
            readonly phone: string;
            /** Format: double */
            readonly lat: number;
            /** Format: double */
            readonly lng: number;
            readonly specialties: components["schemas"]["Specialty"][];
            /** @description Listed first to families whose result is Refer. */
            readonly pediatric: boolean;
            /** @description An inactive clinic is not listed and takes no new bookings. */
            readonly active: boolean;
            /**
             * Format: double
             * @description Straight-line distance from the centre of the guardian's district.
             */
            readonly distanceKm: number;
            readonly nextSlots: components["schemas"]["Slot"][];
        };
        NewSlotRequest: {
            /**
             * Format: uuid
             * @description Chosen by the client; a retry returns the original.
             */
            id?: string;
            /** Format: date-time */
            startsAt: string;
            durationMin: number;
        };
        Null: null;
        /** @enum {string} */
        Outcome: "normal" | "recheck" | "refer";
        /** @enum {string} */
        OutcomeReason: "rightEyeLow" | "leftEyeLow" | "gap" | "rightEyeBorderline" | "leftEyeBorderline";
        PaginatedAppointmentList: {
            results: components["schemas"]["Appointment"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedChildList: {
            results: components["schemas"]["Child"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedDistrictList: {
            results: components["schemas"]["District"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedNearbyClinicList: {
            results: components["schemas"]["NearbyClinic"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedReminderList: {
            results: components["schemas"]["Reminder"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedScheduleSlotList: {
            results: components["schemas"]["ScheduleSlot"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedSharedPhotoList: {
            results: components["schemas"]["SharedPhoto"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedSlotDayList: {
            results: components["schemas"]["SlotDay"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedSlotList: {
            results: components["schemas"]["Slot"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PaginatedVisionTestList: {
            results: components["schemas"]["VisionTest"][];
            /** @description Path of the next page. */
            next: string | null;
        };
        PatchedChildUpdateRequest: {
            name?: string;
            /** Format: date */
            birthDate?: string;
            sex?: components["schemas"]["Sex"] | components["schemas"]["Null"];
            wearsGlasses?: boolean;
            cycleMonths?: components["schemas"]["CycleMonths"];
        };
        PatchedUserUpdateRequest: {
            region?: components["schemas"]["Region"];
            /** @description A district code. */
            district?: string | null;
            language?: components["schemas"]["Language"];
            timeZone?: string;
            pushToken?: string | null;
        };
        /** @description The latest earlier test with the same `withGlasses`, which `drop` compares with. */
        PreviousTest: {
            /** Format: date-time */
            finishedAt: string;
            /** Format: double */
            rightAcuity: number;
            /** Format: double */
            leftAcuity: number;
        };
        /** @enum {string} */
        PrimaryWarning: "none" | "drop" | "gap";
        ProposalRequest: {
            /** Format: uuid */
            slotId: string;
        };
        RecordTrialsRequest: {
            trials: components["schemas"]["TrialInputRequest"][];
        };
        RefreshSessionRequest: {
            refreshToken: string;
        };
        /** @enum {string} */
        Region: "KR" | "other";
        Reminder: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly childId: string;
            readonly kind: components["schemas"]["ReminderKind"];
            /** Format: date-time */
            readonly sendAt: string;
            /** @description Whether `send_at` has passed. The phone shows the notification and reports nothing. */
            readonly sent: boolean;
            /** Format: uuid */
            readonly appointmentId: string | null;
        };
        /** @enum {string} */
        ReminderKind: "due7d" | "due0d" | "appt24h";
        /** @enum {string} */
        Role: "guardian" | "coordinator";
        ScheduleSlot: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly clinicId: string;
            /** Format: date-time */
            readonly startsAt: string;
            readonly durationMin: number;
            readonly taken: boolean;
            /**
             * Format: uuid
             * @description The appointment that holds a taken slot.
             */
            readonly appointmentId: string | null;
        };
        /** @enum {string} */
        ScreenMethod: "device" | "calibrated";
        SessionTokens: {
            accessToken: string;
            refreshToken: string;
            role: components["schemas"]["Role"];
        };
        /** @enum {string} */
        Sex: "female" | "male";
        SharedPhoto: {
            /** Format: uuid */
            readonly id: string;
            readonly eye: components["schemas"]["Eye"];
            /** Format: date-time */
            readonly capturedAt: string;
            /** Format: date-time */
            readonly expiresAt: string;
        };
        SignInCodeRequest: {
            /** Format: email */
            email: string;
            language?: components["schemas"]["Language"];
        };
        SignUpRequest: {
            region: components["schemas"]["Region"];
            timeZone: string;
            language: components["schemas"]["Language"];
            consents: components["schemas"]["ConsentsRequest"];
        };
        Slot: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly clinicId: string;
            /** Format: date-time */
            readonly startsAt: string;
            readonly durationMin: number;
            readonly taken: boolean;
        };
        SlotDay: {
            /** Format: date */
            date: string;
            freeCount: number;
            takenCount: number;
        };
        /** @enum {string} */
        Specialty: "general" | "strabismus" | "amblyopia" | "myopiaControl" | "retina" | "cornea" | "glaucoma" | "oculoplastics";
        StartTestRequest: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            childId: string;
            withGlasses: boolean;
            symptoms?: components["schemas"]["Symptom"][];
            distanceMethod?: components["schemas"]["DistanceMethod"];
            screenMethod?: components["schemas"]["ScreenMethod"];
        };
        StoreFrameRequest: {
            /**
             * Format: binary
             * @description A JPEG of at most 8 MB and 16 megapixels.
             */
            frame: UploadPart;
            /** Format: double */
            focalLengthPx?: number;
            /** Format: uuid */
            id?: string;
            /** @description The eye under test. */
            eye: components["schemas"]["Eye"];
            /** Format: date-time */
            capturedAt: string;
        };
        /** @enum {string} */
        Symptom: "eyeTurn" | "whitePupil" | "squinting" | "headTilt";
        TimeRangeRequest: {
            /**
             * Format: time
             * @description HH:MM
             */
            startTime: string;
            /**
             * Format: time
             * @description HH:MM
             */
            endTime: string;
        };
        Trial: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly testId: string;
            readonly eye: components["schemas"]["Eye"];
            /** Format: double */
            readonly level: number;
            readonly direction: components["schemas"]["Direction"];
            readonly answer: components["schemas"]["Answer"];
            readonly correct: boolean;
            /** Format: double */
            readonly distanceM: number;
        };
        TrialInputRequest: {
            /** Format: uuid */
            id: string;
            eye: components["schemas"]["Eye"];
            /** Format: double */
            level: number;
            direction: components["schemas"]["Direction"];
            answer: components["schemas"]["Answer"];
            /** Format: double */
            distanceM: number;
        };
        User: {
            /** Format: uuid */
            readonly id: string;
            /** Format: email */
            readonly email: string;
            readonly role: components["schemas"]["Role"];
            readonly region: components["schemas"]["Region"];
            readonly district: components["schemas"]["District"] | null;
            readonly language: components["schemas"]["Language"];
            readonly timeZone: string;
            readonly pushToken: string | null;
            /** Format: uuid */
            readonly clinicId: string | null;
            readonly clinic: components["schemas"]["UserClinic"] | null;
            readonly deletionStatus: components["schemas"]["DeletionStatus"] | components["schemas"]["Null"];
            /** Format: date-time */
            readonly createdAt: string;
        };
        UserClinic: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
        };
        VerifyCodeRequest: {
            /** Format: email */
            email: string;
            code: string;
            signUp?: components["schemas"]["SignUpRequest"];
        };
        /** @description A test. Its result fields are null or empty until it is completed. 0.05 means "<0.1". */
        VisionTest: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly childId: string;
            readonly status: components["schemas"]["VisionTestStatus"];
            /** Format: date-time */
            readonly startedAt: string;
            /** Format: date-time */
            readonly finishedAt: string | null;
            readonly withGlasses: boolean;
            readonly ageYears: number;
            /** Format: double */
            readonly rightAcuity: number | null;
            /** Format: double */
            readonly leftAcuity: number | null;
            readonly outcome: components["schemas"]["Outcome"] | components["schemas"]["Null"];
            /** @description Refer has `*Low` or `gap`, Recheck has `*Borderline`, Normal has none. */
            readonly outcomeReasons: components["schemas"]["OutcomeReason"][];
            readonly warnings: components["schemas"]["WarningKind"][];
            /** @description `drop` outranks `gap`. */
            readonly warning: components["schemas"]["PrimaryWarning"] | components["schemas"]["Null"];
            readonly droppedEyes: components["schemas"]["Eye"][];
            readonly previousTest: components["schemas"]["PreviousTest"] | null;
            /**
             * Format: double
             * @description An acuity at or below this value is referred at `ageYears`.
             */
            readonly referralThreshold: number;
            /** Format: double */
            readonly minDistanceM: number | null;
            /** Format: double */
            readonly maxDistanceM: number | null;
            readonly rightLevels: components["schemas"]["LevelResult"][];
            readonly leftLevels: components["schemas"]["LevelResult"][];
            readonly symptoms: components["schemas"]["Symptom"][];
            readonly distanceMethod: components["schemas"]["DistanceMethod"];
            readonly screenMethod: components["schemas"]["ScreenMethod"];
            /** Format: date */
            readonly nextDueDate: string | null;
        };
        /** @enum {string} */
        VisionTestStatus: "inProgress" | "completed" | "abandoned";
        /** @enum {string} */
        WarningKind: "drop" | "gap";
        /** @description Back-to-back slots within each time range. Dates and times are in Asia/Seoul. */
        WeeklyPatternRequest: {
            /** Format: date */
            startDate: string;
            /**
             * Format: date
             * @description Inclusive; the range spans at most 186 days.
             */
            endDate: string;
            /** @description ISO 8601: Monday is 1 and Sunday is 7. */
            weekdays: number[];
            timeRanges: components["schemas"]["TimeRangeRequest"][];
            durationMin: number;
            excludedDates?: string[];
        };
        WeeklyPatternResult: {
            createdCount: number;
            /** @description Slots left out because they are in the past or overlap another. */
            skippedCount: number;
        };
        Error: {
            code: components["schemas"]["ErrorCode"];
            /** @description Technical English, not for display. */
            detail: string;
            /** @description Keyed by field path, such as `name` or `trials.3.level`. */
            fields?: {
                [key: string]: components["schemas"]["FieldError"];
            };
        };
        /** @enum {string} */
        ErrorCode: "validation_error" | "bad_request" | "request_too_large" | "not_authenticated" | "permission_denied" | "deletion_pending" | "not_found" | "id_conflict" | "rate_limited" | "server_error" | "service_unavailable" | "code_invalid" | "code_expired" | "code_attempts_exceeded" | "account_not_found" | "account_disabled" | "mail_unavailable" | "age_not_eligible" | "test_not_in_progress" | "test_not_completed" | "trials_incomplete" | "frame_too_large" | "frame_not_jpeg" | "frame_corrupt" | "frame_limit_reached" | "analyzer_overloaded" | "analyzer_failed" | "storage_unavailable" | "region_not_supported" | "district_required" | "completed_test_required" | "too_many_open_appointments" | "slot_taken" | "slot_overlap" | "invalid_transition" | "cancellation_deadline_passed";
        FieldError: {
            code: components["schemas"]["FieldErrorCode"];
            detail: string;
        };
        /** @enum {string} */
        FieldErrorCode: "invalid" | "required" | "null" | "blank" | "invalid_choice" | "does_not_exist" | "min_length" | "max_length" | "min_value" | "max_value" | "future_date" | "consent_required" | "out_of_sequence";
    };
    responses: {
        /** @description The request was refused or failed. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listAppointments: {
        parameters: {
            query?: {
                /** @description requests: status requested. upcoming: for a guardian, open appointments and declined ones whose time is still ahead; for a coordinator, confirmed and proposed ones. past: all others, latest first. */
                filter?: "requests" | "upcoming" | "past";
                page?: number;
                pageSize?: number;
                /** @description Part of the child's name, the note, or the guardian's e-mail or phone. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedAppointmentList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    bookAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    acceptProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    cancelAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    confirmAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    declineAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeclineRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listSharedPhotos: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedSharedPhotoList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getSharedPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": ArrayBuffer;
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    proposeTime: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProposalRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    rejectProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Appointment"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshSessionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionTokens"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionTokens"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listChildren: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedChildList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    createChild: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChildCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getChild: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    deleteChild: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    updateChild: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedChildUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    analyzeCalibrationFrame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["AnalyzeFrameRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FrameAnalysis"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listChildTests: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedVisionTestList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listClinics: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
                /** @description true: pediatric clinics. false: the other eye clinics. When omitted, a Refer result lists pediatric clinics, and anything else lists all. */
                pediatric?: boolean;
                /** @description The result to find a clinic for. */
                testId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedNearbyClinicList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getClinic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clinicId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Clinic"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listFreeSlots: {
        parameters: {
            query?: {
                /** @description A day in Asia/Seoul. When omitted, every future slot. */
                date?: string;
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path: {
                clinicId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedSlotList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getCoordinatorStatistics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoordinatorStatistics"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listDistricts: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedDistrictList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUserUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listReminders: {
        parameters: {
            query?: {
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReminderList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listSlots: {
        parameters: {
            query?: {
                /** @description A day in Asia/Seoul. When omitted, every future slot. */
                date?: string;
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedScheduleSlotList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    createSlot: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewSlotRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Slot"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    deleteSlot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slotId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    listSlotDays: {
        parameters: {
            query: {
                /** @description Inclusive; the range spans at most 186 days. */
                endDate: string;
                page?: number;
                pageSize?: number;
                startDate: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedSlotDayList"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    createWeeklySlots: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WeeklyPatternRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeeklyPatternResult"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    startTest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StartTestRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisionTest"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getTest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisionTest"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    abandonTest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisionTest"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    analyzeTestFrame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["AnalyzeFrameRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FrameAnalysis"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    completeTest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisionTest"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    storeFrame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["StoreFrameRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EyeCheckFrame"];
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    getTestReport: {
        parameters: {
            query?: {
                /** @description Defaults to the user's language. */
                language?: "en" | "ko";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": ArrayBuffer;
                };
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
    recordTrials: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordTrialsRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            "4XX": components["responses"]["Error"];
            "5XX": components["responses"]["Error"];
        };
    };
}

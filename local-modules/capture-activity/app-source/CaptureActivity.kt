package app.soonbox.capture

import android.app.Activity
import android.content.Intent
import android.os.Bundle
import com.facebook.react.ReactActivity
import com.facebook.react.ReactActivityDelegate
import com.facebook.react.defaults.DefaultReactActivityDelegate
import expo.modules.ReactActivityDelegateWrapper
import java.lang.ref.WeakReference

private const val COMPONENT_NAME = "capture"

/**
 * Renders the capture sheet over the sending app.
 *
 * plugins/withCaptureActivity copies this file into the `:app` Gradle project. The local module cannot compile it:
 * ReactActivityDelegateWrapper is in `:expo`, which depends on every Expo module, so the dependency would be circular.
 */
class CaptureActivity : ReactActivity() {
    override fun createReactActivityDelegate(): ReactActivityDelegate {
        val delegate = object : DefaultReactActivityDelegate(this, COMPONENT_NAME) {
            // A null name mounts no root, so a discarded instance cannot consume the share of its replacement.
            override fun getMainComponentName(): String? {
                return if (this@CaptureActivity.isFinishing) null else COMPONENT_NAME
            }
        }
        return ReactActivityDelegateWrapper(this, delegate)
    }

    override fun onCreate(savedInstanceState: Bundle?) {
        val shareIntent = intent
        val isFromHistory = (shareIntent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0

        if (savedInstanceState != null || isFromHistory) {
            // Android redelivers the original intent to a recreated activity, which would repeat the share.
            discardInstance()
        } else if (!isTaskRoot) {
            // expo-share-intent reads a share only in a task root. Without CLEAR_TASK, a system settings
            // screen left in the capture task would remain its root, and the restart would never end.
            discardInstance()
            startActivity(
                Intent(shareIntent).addFlags(Intent.FLAG_ACTIVITY_NEW_TASK or Intent.FLAG_ACTIVITY_CLEAR_TASK)
            )
        } else {
            CaptureActivityState.activityReference = WeakReference<Activity>(this)
            CaptureActivityState.isSaveInProgress = false
        }
        super.onCreate(null)
    }

    override fun onStop() {
        super.onStop()
        // The task is excluded from Recents, so a stopped sheet is abandoned. A running save needs the URI grants.
        if (!CaptureActivityState.isSaveInProgress) {
            finish()
        }
    }

    /** Must run before `super.onCreate`, in which expo-share-intent stores `intent` as the pending share. */
    private fun discardInstance() {
        intent = Intent()
        finish()
    }
}

// The entry that Gradle and Xcode call.
import '../content';
